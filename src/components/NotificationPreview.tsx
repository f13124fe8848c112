import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../hooks/useFormatter';
import {getNotificationPreview} from '../lib/notifications/notificationMessages';
import type {NotificationType} from '../models/settings';
import {AppIcon} from './AppIcon';
import {Text} from './Text';

export function NotificationPreview({
  type,
}: {
  type: NotificationType;
}): ReactElement {
  const {title, body} = getNotificationPreview(type, useFormatter());
  return (
    <View
      accessible
      className="flex-row items-center gap-3 rounded-control bg-screen p-3">
      <AppIcon size={36} />
      <View className="flex-1">
        <Text variant="captionStrong">{title}</Text>
        <Text variant="caption" tone="muted">
          {body}
        </Text>
      </View>
    </View>
  );
}
