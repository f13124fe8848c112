import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {Switch, View} from 'react-native';
import {useTheme} from '../themes/ThemeProvider';
import type {TintTone} from './Chip';
import {IconBadge} from './IconBadge';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: TintTone;
  /** Replaces the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
}: RowContentProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      {leading ?? (icon && <IconBadge icon={icon} tone={iconTone} />)}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** With `onPress`, the row is a button and ends in a chevron unless it has `trailing`. */
export function ListRow({
  onPress,
  trailing,
  ...props
}: RowContentProps & {onPress?: () => void}): ReactElement {
  const {colors} = useTheme();
  if (!onPress) {
    return <RowContent trailing={trailing} {...props} />;
  }
  return (
    <Touchable onPress={onPress}>
      <RowContent
        trailing={trailing ?? <ChevronRight size={18} color={colors.muted} />}
        {...props}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  ...props
}: SwitchRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <RowContent
      {...props}
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          trackColor={{false: colors.track, true: colors.accentFill}}
          thumbColor={colors.onAccent}
        />
      }
    />
  );
}

interface RadioRowProps extends Omit<RowContentProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  isSelected,
  onPress,
  ...props
}: RadioRowProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <RowContent
        {...props}
        trailing={
          <View
            className={`h-6 w-6 items-center justify-center rounded-full ${isSelected ? 'bg-accent-fill' : 'border-2 border-muted'}`}>
            {isSelected && (
              <Check size={14} strokeWidth={3} color={colors.onAccent} />
            )}
          </View>
        }
      />
    </Touchable>
  );
}
