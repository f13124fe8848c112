import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sprout from 'lucide-react-native/icons/sprout';
import Watch from 'lucide-react-native/icons/watch';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MetricLink} from '../../../components/MetricLink';
import {MetricTile, TileRow} from '../../../components/MetricTile';
import {NoticeCard} from '../../../components/states/NoticeCard';
import {formatDate} from '../../../lib/format/formatDate';
import {formatInteger} from '../../../lib/format/quantity';
import {MIN_BASELINE_DAY_COUNT} from '../../../lib/scoring/constants';
import {addDays} from '../../../lib/time/localDate';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import {DATA_GRADIENTS, HEART_RATE_COLOR} from '../../../themes/dataColors';

const STATUS_ICONS = {
  learning: Sprout,
  noDataLastNight: MoonStar,
  noSleepTracker: Watch,
  noHrv: HeartOff,
};

/** Says why the day has no recovery score, above the measurements that do exist. */
export function RecoveryStatusCard({
  metrics,
}: {
  metrics: DailyMetrics;
}): ReactElement | null {
  const {t} = useTranslation('today');
  const {recoveryStatus, recoveryNightCount, hrv, restingHeartRate} = metrics;
  if (recoveryStatus === 'ready') {
    return null;
  }
  const values = {
    nightCount: recoveryNightCount,
    totalCount: MIN_BASELINE_DAY_COUNT,
    date: formatDate(
      addDays(metrics.date, MIN_BASELINE_DAY_COUNT - recoveryNightCount),
      'dayLongMonth',
    ),
  };
  const isRelearning = recoveryStatus === 'learning' && metrics.isSourceChanged;
  return (
    <>
      <MetricLink
        metricKey={recoveryStatus === 'learning' ? 'baseline' : 'recovery'}
        hitSlop={0}>
        <NoticeCard
          icon={STATUS_ICONS[recoveryStatus]}
          title={t(`status.${recoveryStatus}.title`, values)}
          body={t(
            isRelearning
              ? 'status.learning.newSourceBody'
              : `status.${recoveryStatus}.body`,
            values,
          )}
        />
      </MetricLink>
      {(hrv || restingHeartRate) && (
        <TileRow>
          {hrv && (
            <MetricTile
              metricKey="hrv"
              icon={Activity}
              iconColor={DATA_GRADIENTS.recovery[0]}
              label={t('metrics.hrv')}
              quantity={formatInteger(hrv.value, 'ms')}
            />
          )}
          {restingHeartRate && (
            <MetricTile
              metricKey="restingHeartRate"
              icon={Heart}
              iconColor={HEART_RATE_COLOR}
              label={t('metrics.restingHeartRate')}
              quantity={formatInteger(restingHeartRate.value, 'bpm')}
            />
          )}
        </TileRow>
      )}
    </>
  );
}
