import {useNavigation} from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import List from 'lucide-react-native/icons/list';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {HealthAccessState} from '../../components/states/HealthAccessState';
import {StateCard} from '../../components/states/StateCard';
import {useHealthAccess} from '../../hooks/useHealthAccess';
import {MIN_BASELINE_DAY_COUNT} from '../../lib/scoring/constants';
import type {BodyScreenProps} from '../../navigation/stacks/BodyStack';
import {LearningCard} from '../body/components/LearningCard';
import type {DailySectionProps} from '../body/dailySections';
import {NapsCard} from './components/NapsCard';
import {NightCard} from './components/NightCard';
import {SleepBalanceCard} from './components/SleepBalanceCard';
import {SleepScoreCard} from './components/SleepScoreCard';

export function SleepSection({
  day,
  days,
  previousDate,
  onSelectDate,
}: DailySectionProps): ReactElement {
  const {t} = useTranslation('body');
  const navigation = useNavigation<BodyScreenProps<'Body'>['navigation']>();
  const {storeName, openSettings} = useHealthAccess();

  const emptyState = previousDate ? (
    <StateCard
      icon={MoonStar}
      tone="sleep"
      title={t('sleep.noNight.title')}
      body={t('sleep.noNight.body', {store: storeName})}
      action={{
        label: t('sleep.noNight.action'),
        variant: 'secondary',
        onPress: () => onSelectDate(previousDate),
      }}
    />
  ) : (
    <StateCard
      icon={MoonStar}
      tone="sleep"
      title={t('sleep.noTracker.title')}
      body={t('sleep.noTracker.body', {store: storeName})}
      action={{
        label: t('checkAccess'),
        variant: 'secondary',
        onPress: openSettings,
      }}
    />
  );

  return (
    <>
      {day?.night && day.sleepScore === null && (
        <LearningCard
          title={t('sleep.learning.title', {
            count: day.sleepNightCount,
            total: MIN_BASELINE_DAY_COUNT,
          })}
          body={t('sleep.learning.body', {total: MIN_BASELINE_DAY_COUNT})}
          sampleCount={day.sleepNightCount}
        />
      )}
      {day?.night ? (
        <NightCard day={day} night={day.night} days={days} />
      ) : (
        <HealthAccessState fallback={emptyState} />
      )}
      {day && (
        <>
          <SleepScoreCard day={day} />
          <NapsCard naps={day.naps} />
          {day.sleepNightCount > 0 && (
            <SleepBalanceCard day={day} days={days} />
          )}
          <Card variant="list">
            <ListRow
              icon={List}
              iconTone="sleep"
              title={t('nights.title')}
              subtitle={t('nights.subtitle')}
              onPress={() => navigation.navigate('NightList')}
            />
            <ListRow
              icon={ChartLine}
              iconTone="sleep"
              title={t('trends.title')}
              subtitle={t('trends.subtitle')}
              onPress={() =>
                navigation.navigate('Trend', {metricKey: 'sleepScore'})
              }
            />
          </Card>
        </>
      )}
    </>
  );
}
