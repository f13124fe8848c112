import {useNavigation} from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {addDays} from '../../../lib/time/localDate';
import type {DailyMetrics} from '../../../models/dailyMetrics';

export function MoreMetricsCard({
  metrics: {date, stress, previousDayStress},
}: {
  metrics: DailyMetrics;
}): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const isPreviousDay = stress === null && previousDayStress !== null;
  const latestStress = stress ?? previousDayStress;
  const stressSummary =
    latestStress === null
      ? t('stress.noScore')
      : t(isPreviousDay ? 'stress.yesterday' : 'stress.today', {
          stress: latestStress,
        });
  return (
    <Card variant="list">
      <ListRow
        icon={Activity}
        iconTone="warning"
        title={t('stress.title')}
        subtitle={stressSummary}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'BodyTab',
            params: {
              screen: 'Body',
              params: {
                section: 'stress',
                date: isPreviousDay ? addDays(date, -1) : date,
              },
              pop: true,
            },
          })
        }
      />
      <ListRow
        icon={ChartLine}
        iconTone="positive"
        title={t('trends.title')}
        subtitle={t('trends.body')}
        onPress={() => navigation.navigate('Trend', {metricKey: 'recovery'})}
      />
    </Card>
  );
}
