import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../themes/ThemeProvider';
import {Card} from '../Card';
import {Text} from '../Text';

interface NoticeCardProps {
  icon: LucideIcon;
  title: string;
  body: string;
  children?: ReactNode;
}

/** A tinted remark between other cards. */
export function NoticeCard({
  icon: Icon,
  title,
  body,
  children,
}: NoticeCardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Card variant="tinted">
      <View className="flex-row items-center gap-2">
        <Icon size={18} color={colors.accent} />
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="caption" tone="muted">
        {body}
      </Text>
      {children}
    </Card>
  );
}
