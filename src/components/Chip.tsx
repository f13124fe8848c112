import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../themes/ThemeProvider';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const TINT_CLASSES = {
  muted: 'bg-track',
  accent: 'bg-accent-tint',
  positive: 'bg-positive-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  sleep: 'bg-sleep-tint',
};

export type TintTone = keyof typeof TINT_CLASSES;

interface ChipProps {
  label: string;
  tone?: TintTone;
  icon?: LucideIcon;
  size?: 'regular' | 'large';
}

export function Chip({
  label,
  tone = 'accent',
  icon: Icon,
  size = 'regular',
}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const isLarge = size === 'large';
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-full px-3 py-1.5 ${TINT_CLASSES[tone]}`}>
      {Icon && <Icon size={isLarge ? 16 : 14} color={colors[tone]} />}
      <Text
        variant={isLarge ? 'heading' : 'captionStrong'}
        tone={tone}
        numberOfLines={1}
        className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface ToggleChipProps extends Pick<ChipProps, 'label' | 'icon'> {
  isSelected: boolean;
  onPress: () => void;
}

export function ToggleChip({
  isSelected,
  onPress,
  ...chipProps
}: ToggleChipProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center">
      <View
        className={`rounded-full border ${isSelected ? 'border-accent' : 'border-transparent'}`}>
        <Chip tone={isSelected ? 'accent' : 'muted'} {...chipProps} />
      </View>
    </Touchable>
  );
}
