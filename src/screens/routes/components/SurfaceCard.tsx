import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, CardHeader} from '../../../components/Card';
import {Text} from '../../../components/Text';
import type {RoutePath} from '../../../models/route';
import {SURFACE_COLORS} from '../../../themes/mapColors';

/** Renders nothing where the surface is unknown. */
export function SurfaceCard({
  path: {offRoadRatio, cyclewayRatio},
}: {
  path: RoutePath;
}): ReactElement | null {
  const {t} = useTranslation('routes');
  if (offRoadRatio === null || cyclewayRatio === null) {
    return null;
  }
  const offRoadPercent = Math.round(offRoadRatio * 100);
  const cyclewayPercent = Math.round(cyclewayRatio * 100);
  const shares = [
    {
      surface: 'paved' as const,
      percent: 100 - offRoadPercent - cyclewayPercent,
    },
    {surface: 'cycleway' as const, percent: cyclewayPercent},
    {surface: 'offRoad' as const, percent: offRoadPercent},
  ].filter(({percent}) => percent > 0);
  return (
    <Card>
      <CardHeader title={t('surface.title')} metricKey="routeSurface" />
      <View className="h-3 flex-row gap-0.5">
        {shares.map(({surface, percent}) => (
          <View
            key={surface}
            className="min-w-1.5 rounded-full"
            style={{flex: percent, backgroundColor: SURFACE_COLORS[surface]}}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {shares.map(({surface, percent}) => (
          <View key={surface} className="flex-row items-center gap-1.5">
            <View
              className="h-2 w-2 rounded-full"
              style={{backgroundColor: SURFACE_COLORS[surface]}}
            />
            <Text variant="caption" tone="muted">
              {t(`surface.${surface}`, {percent})}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
