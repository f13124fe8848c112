import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconBadge} from '../../../components/IconBadge';
import {MapPanel, MapPanelStat} from '../../../components/map/MapPanel';
import {Text} from '../../../components/Text';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatStopwatch} from '../../../lib/format/quantity';
import {SECOND_MS} from '../../../lib/time/durations';
import type {GuidanceSession} from '../../../store/guidance/guidanceSlice';

export function ArrivalPanel({
  session: {route, startedAtMs},
  onDone,
}: {
  session: GuidanceSession;
  onDone: () => void;
}): ReactElement {
  const {t} = useTranslation(['guidance', 'common']);
  const {formatDistance, formatElevation} = useFormatter();
  const arrivedAtMs = useAppSelector(
    state => state.guidance.lastFix?.timeMs ?? startedAtMs,
  );
  return (
    <MapPanel>
      <View className="flex-row items-center gap-3">
        <IconBadge icon={Flag} tone="positive" size={48} />
        <View className="flex-1">
          <Text role="heading" variant="value">
            {t('arrival.title')}
          </Text>
          <Text tone="muted" numberOfLines={2}>
            {route.name}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-around gap-x-4 gap-y-1 rounded-control bg-screen p-3">
        <MapPanelStat
          quantity={formatDistance(route.distanceM)}
          label={t('arrival.distance')}
        />
        <MapPanelStat
          quantity={[
            {
              value: formatStopwatch(
                Math.max(0, arrivedAtMs - startedAtMs) / SECOND_MS,
              ),
            },
          ]}
          label={t('arrival.duration')}
        />
        {route.elevationGainM !== null && (
          <MapPanelStat
            quantity={formatElevation(route.elevationGainM)}
            label={t('arrival.climb')}
          />
        )}
      </View>
      <Button label={t('common:actions.done')} onPress={onDone} />
    </MapPanel>
  );
}
