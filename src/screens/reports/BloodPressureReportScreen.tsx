import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Table from 'lucide-react-native/icons/table';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card, CardHeader} from '../../components/Card';
import {MetricValue} from '../../components/MetricValue';
import {SectionFootnote} from '../../components/SectionTitle';
import {StackScreen} from '../../components/StackScreen';
import {ErrorState} from '../../components/states/ErrorState';
import {SkeletonCard} from '../../components/states/Skeleton';
import {StateCard} from '../../components/states/StateCard';
import {useAppSelector} from '../../hooks/useAppStore';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {
  formatPressure,
  LONG_AVERAGE_DAY_COUNT,
  summarizeReadings,
} from '../../lib/bloodPressure/statistics';
import {MISSING_VALUE} from '../../lib/format/quantity';
import {getTrailingRange} from '../../lib/time/localDate';
import type {BloodPressureRecord} from '../../models/healthRecords';
import {useListBloodPressureReadingsQuery} from '../../store/bloodPressure/bloodPressureApi';
import {selectToday} from '../../store/clock/clockSlice';
import {exportBloodPressureReport} from '../../store/export/exportThunks';
import {useExportTask} from '../export/useExportTask';
import {DateRangeCard} from './DateRangeCard';

function ReportSummary({
  readings,
}: {
  readings: readonly BloodPressureRecord[];
}): ReactElement {
  const {t} = useTranslation('exports');
  if (readings.length === 0) {
    return (
      <StateCard
        icon={Gauge}
        title={t('report.emptyTitle')}
        body={t('report.emptyBody')}
      />
    );
  }
  const summary = summarizeReadings(readings);
  return (
    <Card>
      <CardHeader
        title={t('pdf.pressure.readingCount', {count: readings.length})}
        subtitle={t('report.contents')}
      />
      <View className="flex-row flex-wrap justify-between gap-3">
        {(['overall', 'morning', 'evening'] as const).map(period => (
          <MetricValue
            key={period}
            metricKey={
              period === 'overall' ? 'bloodPressure' : 'bloodPressureTimeOfDay'
            }
            quantity={[
              {
                value: summary[period]
                  ? formatPressure(summary[period])
                  : MISSING_VALUE,
              },
            ]}
            label={t(`report.${period}`)}
          />
        ))}
      </View>
    </Card>
  );
}

export function BloodPressureReportScreen(): ReactElement {
  const {t} = useTranslation('exports');
  const today = useAppSelector(selectToday);
  const requirePremium = usePremiumGate();
  const {progressCard, startExport} = useExportTask();
  const [range, setRange] = useState(() =>
    getTrailingRange(today, LONG_AVERAGE_DAY_COUNT),
  );
  const {
    currentData: readings,
    error,
    refetch,
  } = useListBloodPressureReadingsQuery(range);
  const isEmpty = !readings?.length;

  function shareReport(format: 'pdf' | 'csv'): void {
    requirePremium('reports', () =>
      startExport(control => exportBloodPressureReport(format, range, control)),
    );
  }

  const shareButtons = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        icon={FileText}
        label={t('report.sharePdf')}
        isDisabled={isEmpty}
        onPress={() => shareReport('pdf')}
      />
      <Button
        className="grow"
        variant="secondary"
        icon={Table}
        label={t('report.shareCsv')}
        isDisabled={isEmpty}
        onPress={() => shareReport('csv')}
      />
    </View>
  );
  return (
    <StackScreen
      title={t('report.title')}
      footer={progressCard ?? shareButtons}>
      <DateRangeCard range={range} today={today} onChange={setRange} />
      {readings && <ReportSummary readings={readings} />}
      {!readings &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonCard />
        ))}
      <SectionFootnote>{t('report.footnote')}</SectionFootnote>
    </StackScreen>
  );
}
