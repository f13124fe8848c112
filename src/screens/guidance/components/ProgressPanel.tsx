import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {MapPanel, MapPanelStat} from '../../../components/map/MapPanel';
import {ProgressBar} from '../../../components/ProgressBar';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatMinutes, MISSING_VALUE} from '../../../lib/format/quantity';
import type {GuidanceDisplay} from '../../../lib/guidance/getGuidanceDisplay';
import {SECOND_MS} from '../../../lib/time/durations';
import {selectClock} from '../../../store/clock/clockSlice';

interface ProgressPanelProps {
  display: GuidanceDisplay;
  isLoop: boolean;
  onEnd: () => void;
}

export function ProgressPanel({
  display,
  isLoop,
  onEnd,
}: ProgressPanelProps): ReactElement {
  const {t} = useTranslation('guidance');
  const {formatNearbyDistance, formatTime} = useFormatter();
  const {nowMs, utcOffsetMin} = useAppSelector(selectClock);
  const fixTimeMs = useAppSelector(
    state => state.guidance.lastFix?.timeMs ?? 0,
  );
  const durationS = display.remainingDurationS;
  return (
    <MapPanel>
      <ProgressBar
        ratio={display.completedRatio}
        accessibilityLabel={t('stats.progress')}
      />
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-2 gap-y-1">
          <MapPanelStat
            quantity={formatNearbyDistance(display.remainingDistanceM)}
            label={t('stats.remainingDistance')}
          />
          <MapPanelStat
            quantity={
              durationS === null
                ? [{value: MISSING_VALUE}]
                : formatMinutes(Math.ceil(durationS / 60))
            }
            label={t('stats.remainingTime')}
          />
          <MapPanelStat
            quantity={[
              {
                value:
                  durationS === null
                    ? MISSING_VALUE
                    : formatTime(
                        Math.max(nowMs, fixTimeMs) + durationS * SECOND_MS,
                        utcOffsetMin,
                      ),
              },
            ]}
            label={t(isLoop ? 'stats.returnTime' : 'stats.arrivalTime')}
          />
        </View>
        <Button variant="danger" label={t('actions.end')} onPress={onEnd} />
      </View>
    </MapPanel>
  );
}
