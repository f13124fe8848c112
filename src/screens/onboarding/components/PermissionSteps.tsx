import Navigation from 'lucide-react-native/icons/navigation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {NotificationPreview} from '../../../components/NotificationPreview';
import {NOTIFICATION_TYPES} from '../../../models/settings';
import {useServices} from '../../../services/ServicesContext';
import type {PermissionName} from '../../../services/system';
import {LoopIllustration} from './LoopIllustration';
import {OnboardingPage, type StepProps} from './OnboardingPage';

function PermissionStep({
  name,
  onComplete,
  children,
}: StepProps & {name: PermissionName; children: ReactNode}): ReactElement {
  const {t} = useTranslation('onboarding');
  const {permissions, crashReporter} = useServices();

  async function requestPermission(): Promise<void> {
    await permissions
      .request(name)
      .catch(error => crashReporter.record(error, 'requestPermission'));
    onComplete();
  }

  return (
    <OnboardingPage
      title={t(`${name}.title`)}
      body={t(`${name}.body`)}
      action={{label: t(`${name}.action`), onPress: requestPermission}}
      onSkip={onComplete}>
      {children}
    </OnboardingPage>
  );
}

export function LocationStep({onComplete}: StepProps): ReactElement {
  const {t} = useTranslation('onboarding');
  return (
    <PermissionStep name="location" onComplete={onComplete}>
      <Card>
        <LoopIllustration />
        <View className="-my-2">
          <ListRow
            icon={Navigation}
            title={t('location.guidanceTitle')}
            subtitle={t('location.guidanceBody')}
          />
          <ListRow
            icon={ShieldCheck}
            iconTone="positive"
            title={t('location.privacyTitle')}
            subtitle={t('location.privacyBody')}
          />
        </View>
      </Card>
    </PermissionStep>
  );
}

export function NotificationsStep({onComplete}: StepProps): ReactElement {
  return (
    <PermissionStep name="notifications" onComplete={onComplete}>
      <Card>
        {NOTIFICATION_TYPES.map(type => (
          <NotificationPreview key={type} type={type} />
        ))}
      </Card>
    </PermissionStep>
  );
}
