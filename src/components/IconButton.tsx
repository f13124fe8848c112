import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {FLOATING_SHADOW} from '../constants/layout';
import {useTheme} from '../themes/ThemeProvider';
import {Touchable} from './Touchable';

const VARIANTS = {
  /** On the screen's background. */
  card: {className: 'bg-card', tone: 'primary'},
  /** Inside a card. */
  inset: {className: 'bg-screen', tone: 'primary'},
  /** Over a map. */
  floating: {className: 'bg-card', tone: 'primary'},
  accent: {className: 'bg-accent-tint', tone: 'accent'},
  plain: {className: '', tone: 'muted'},
} as const;

export interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'card',
  isDisabled = false,
  className = '',
}: IconButtonProps): ReactElement {
  const {colors} = useTheme();
  const {className: variantClassName, tone} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={variant === 'floating' ? FLOATING_SHADOW : undefined}
      className={`h-11 w-11 items-center justify-center rounded-full ${variantClassName} ${className}`}>
      <Icon size={variant === 'plain' ? 18 : 20} color={colors[tone]} />
    </Touchable>
  );
}
