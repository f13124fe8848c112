import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import RouteIcon from 'lucide-react-native/icons/route';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppIcon} from '../../../components/AppIcon';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {OnboardingPage, type StepProps} from './OnboardingPage';

export function WelcomeStep({onComplete}: StepProps): ReactElement {
  const {t} = useTranslation('onboarding');
  return (
    <OnboardingPage
      title={t('welcome.title')}
      body={t('welcome.body')}
      illustration={<AppIcon size={88} />}
      action={{label: t('welcome.action'), onPress: onComplete}}>
      <Card variant="list">
        <ListRow
          icon={Zap}
          iconTone="warning"
          title={t('welcome.recommendationTitle')}
          subtitle={t('welcome.recommendationBody')}
        />
        <ListRow
          icon={Sprout}
          iconTone="sleep"
          title={t('welcome.baselineTitle')}
          subtitle={t('welcome.baselineBody')}
        />
        <ListRow
          icon={RouteIcon}
          title={t('welcome.loopTitle')}
          subtitle={t('welcome.loopBody')}
        />
        <ListRow
          icon={ShieldCheck}
          iconTone="positive"
          title={t('welcome.privacyTitle')}
          subtitle={t('welcome.privacyBody')}
        />
      </Card>
    </OnboardingPage>
  );
}
