import xor from 'lodash/xor';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {SwitchRow} from '../../../components/ListRow';
import {HEALTH_RECORD_ICONS} from '../../../constants/healthRecordIcons';
import {useForegroundValue} from '../../../hooks/useForegroundValue';
import {useHealthAccess} from '../../../hooks/useHealthAccess';
import {HEALTH_RECORD_TYPES} from '../../../models/healthRecords';
import {useServices} from '../../../services/ServicesContext';
import {OnboardingPage, type StepProps} from './OnboardingPage';

export function HealthStep({onComplete}: StepProps): ReactElement {
  const {t} = useTranslation(['onboarding', 'common']);
  const {storeName: store, requestAccess, openSettings} = useHealthAccess();
  const {healthSource} = useServices();
  const [availability] = useForegroundValue(
    useCallback(() => healthSource.getAvailability(), [healthSource]),
  );
  const [selectedTypes, setSelectedTypes] = useState(HEALTH_RECORD_TYPES);
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestSelectedTypes(): Promise<void> {
    setIsRequesting(true);
    await requestAccess(selectedTypes);
    onComplete();
  }

  const pageProps =
    availability === null || availability === 'available'
      ? {
          title: t('health.title', {store}),
          body: t('health.body'),
          action: {
            label: t('health.action'),
            isDisabled: selectedTypes.length === 0,
            isLoading: isRequesting,
            onPress: requestSelectedTypes,
          },
        }
      : {
          title: t(`common:healthAccess.${availability}.title`, {store}),
          body: t(`common:healthAccess.${availability}.body`, {store}),
          action: {
            label: t(`common:healthAccess.${availability}.action`, {store}),
            onPress: openSettings,
          },
        };
  return (
    <OnboardingPage {...pageProps} onSkip={onComplete}>
      <Card variant="list">
        {HEALTH_RECORD_TYPES.map(type => (
          <SwitchRow
            key={type}
            {...HEALTH_RECORD_ICONS[type]}
            title={t(`recordTypes.${type}.title`)}
            subtitle={t(`recordTypes.${type}.reason`)}
            value={selectedTypes.includes(type)}
            onChange={() => setSelectedTypes(xor(selectedTypes, [type]))}
          />
        ))}
      </Card>
    </OnboardingPage>
  );
}
