import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../Button';
import type {TintTone} from '../Chip';
import {IconBadge} from '../IconBadge';
import {Text} from '../Text';

export interface StateCardProps {
  icon: LucideIcon;
  tone?: TintTone;
  title: string;
  body: string;
  action?: ButtonProps;
  /** True inside a card or a sheet: less padding and a smaller icon. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** Says what happened and offers the next step: empty, learning, denied and failed states. */
export function StateCard({
  icon,
  tone,
  title,
  body,
  action,
  isCompact = false,
  children,
}: StateCardProps): ReactElement {
  return (
    <View
      className={`items-center gap-3 rounded-card bg-card ${isCompact ? 'py-2' : 'px-5 py-8'}`}>
      <IconBadge icon={icon} tone={tone} size={isCompact ? 44 : 64} />
      <View className="max-w-full gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {body}
        </Text>
      </View>
      {children}
      {action && <Button className="mt-1 min-w-40 max-w-full" {...action} />}
    </View>
  );
}
