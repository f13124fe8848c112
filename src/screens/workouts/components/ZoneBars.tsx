import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MetricLink} from '../../../components/MetricLink';
import {Text} from '../../../components/Text';
import {formatStopwatch} from '../../../lib/format/quantity';
import {getZoneRangeBpm} from '../../../lib/scoring/zones';
import type {HeartRateZones} from '../../../models/workout';
import {ZONE_COLORS} from '../../../themes/dataColors';

interface ZoneBarsProps {
  zones: HeartRateZones;
  zoneDurationsS: number[];
}

export function ZoneBars({zones, zoneDurationsS}: ZoneBarsProps): ReactElement {
  const {t} = useTranslation('workouts');
  const longestS = Math.max(1, ...zoneDurationsS);

  function formatRange(zoneIndex: number): string {
    const {min, max} = getZoneRangeBpm(zoneIndex, zones);
    if (zoneIndex === 0) {
      return t('zones.below', {bpm: max + 1});
    }
    return zoneIndex === zones.edgesBpm.length
      ? t('zones.above', {bpm: min})
      : `${min}–${max}`;
  }

  return (
    <MetricLink metricKey="heartRateZones" hitSlop={0} className="gap-1.5">
      {zoneDurationsS.map((durationS, zoneIndex) => (
        <View key={zoneIndex} className="flex-row items-center gap-x-2">
          <Text
            variant="captionStrong"
            className="min-w-[1.25rem]"
            aria-label={t('zones.name', {zone: zoneIndex + 1})}>
            {t('zones.shortName', {zone: zoneIndex + 1})}
          </Text>
          <Text variant="caption" tone="muted" className="min-w-[3.25rem]">
            {formatRange(zoneIndex)}
          </Text>
          <View className="h-2.5 flex-1 overflow-hidden rounded-full bg-screen">
            <View
              className="h-full rounded-full"
              style={{
                width: `${(durationS / longestS) * 100}%`,
                backgroundColor: ZONE_COLORS[zoneIndex],
              }}
            />
          </View>
          <Text
            variant="captionStrong"
            tone={durationS > 0 ? 'primary' : 'muted'}
            className="min-w-[3rem] text-right">
            {formatStopwatch(durationS)}
          </Text>
        </View>
      ))}
    </MetricLink>
  );
}
