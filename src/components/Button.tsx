import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../themes/ThemeProvider';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {className: 'bg-accent-fill', tone: 'onAccent'},
  secondary: {className: 'bg-accent-tint', tone: 'accent'},
  danger: {className: 'bg-danger-tint', tone: 'danger'},
  plain: {className: '', tone: 'accent'},
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  className = '',
}: ButtonProps): ReactElement {
  const {className: variantClassName, tone} = VARIANTS[variant];
  const color = useTheme().colors[tone];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2 ${variantClassName} ${className}`}>
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        Icon && <Icon size={18} color={color} />
      )}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
