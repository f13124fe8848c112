import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../themes/ThemeProvider';
import {TINT_CLASSES, type TintTone} from './Chip';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: TintTone;
  size?: number;
}

/** A decorative icon on a tinted circle. */
export function IconBadge({
  icon: Icon,
  tone = 'accent',
  size = 36,
}: IconBadgeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      className={`items-center justify-center rounded-full ${TINT_CLASSES[tone]}`}
      style={{width: size, height: size}}>
      <Icon size={size / 2} color={colors[tone]} />
    </View>
  );
}
