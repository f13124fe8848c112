import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SwitchRow} from '../../components/ListRow';
import {NotificationPreview} from '../../components/NotificationPreview';
import {SectionFootnote} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {NoticeCard} from '../../components/states/NoticeCard';
import {useAppDispatch} from '../../hooks/useAppStore';
import {usePermission} from '../../hooks/usePermission';
import {useSettings} from '../../hooks/useSettings';
import {NOTIFICATION_TYPES} from '../../models/settings';
import {updateNotifications} from '../../store/notifications/updateNotifications';

export function NotificationSettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const [{notifications}, saveSettings] = useSettings();
  const dispatch = useAppDispatch();
  const {status, changePermission} = usePermission('notifications');
  return (
    <StackScreen title={t('notifications.title')}>
      {status !== null && status !== 'granted' && (
        <NoticeCard
          icon={BellOff}
          title={t('notifications.offTitle')}
          body={t('notifications.offBody')}>
          <Button
            label={t('notifications.allow')}
            onPress={() =>
              changePermission().then(() => dispatch(updateNotifications()))
            }
          />
        </NoticeCard>
      )}
      {NOTIFICATION_TYPES.map(type => (
        <Card key={type} variant="list" className="gap-1 pb-4">
          <SwitchRow
            title={t(`notifications.${type}.title`)}
            subtitle={t(`notifications.${type}.body`)}
            value={notifications[type]}
            onChange={isEnabled =>
              saveSettings({
                notifications: {...notifications, [type]: isEnabled},
              })
            }
          />
          <NotificationPreview type={type} />
        </Card>
      ))}
      <SectionFootnote>{t('notifications.footnote')}</SectionFootnote>
    </StackScreen>
  );
}
