import type {TFunction} from 'i18next';
import Sunset from 'lucide-react-native/icons/sunset';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CapacityLabel} from '../../../components/map/CapacityLabel';
import {RouteThumbnail} from '../../../components/RouteThumbnail';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatMinutes, toText} from '../../../lib/format/quantity';
import type {LoopCard} from '../../../lib/loops/chooseLoopCards';
import {
  countLandmarks,
  FAMILIAR_OVERLAP_RATIO,
} from '../../../lib/loops/loopLabels';
import type {RoutePrediction} from '../../../lib/loops/routePrediction';
import type {SunsetPlan} from '../../../lib/loops/sunset';
import {useServices} from '../../../services/ServicesContext';
import {useTheme} from '../../../themes/ThemeProvider';
import type {ColoredLoopCard} from './useLoopResults';

function describeCard(
  {label, path, overlapRatio}: LoopCard,
  t: TFunction<'map'>,
): string {
  const toPercent = (ratio: number | null): {percent: number} => ({
    percent: Math.round((ratio ?? 0) * 100),
  });
  switch (label) {
    case 'landmarks':
      return t('cards.landmarkCount', {count: countLandmarks(path)});
    case 'offRoad':
      return t('cards.offRoadShare', toPercent(path.offRoadRatio));
    case 'cycleway':
      return t('cards.cyclewayShare', toPercent(path.cyclewayRatio));
    default:
      return overlapRatio > FAMILIAR_OVERLAP_RATIO
        ? t('cards.familiarShare', toPercent(overlapRatio))
        : t('cards.newShare', toPercent(1 - overlapRatio));
  }
}

function SunsetLine({plan}: {plan: SunsetPlan}): ReactElement {
  const {t} = useTranslation('routes');
  const {formatTime} = useFormatter();
  const {clock} = useServices();
  const {colors} = useTheme();
  const parts =
    plan.status === 'scheduled'
      ? [
          t(plan.isTomorrow ? 'sunset.leaveTomorrow' : 'sunset.leaveToday', {
            time: formatTime(
              plan.departureMs,
              clock.getUtcOffsetMin(plan.departureMs),
            ),
          }),
          ...(plan.isReturnAfterDark ? [t('sunset.backAfterDark')] : []),
        ]
      : [t(`sunset.${plan.status}`)];
  return (
    <View className="flex-row items-center gap-1">
      <Sunset size={13} color={colors.accent} />
      <Text variant="captionStrong" tone="accent" className="shrink">
        {parts.join(' · ')}
      </Text>
    </View>
  );
}

interface LoopCardRowProps {
  card: ColoredLoopCard;
  title: string;
  prediction: RoutePrediction;
  sunsetPlan: SunsetPlan | null;
  onPress: () => void;
}

export function LoopCardRow({
  card,
  title,
  prediction,
  sunsetPlan,
  onPress,
}: LoopCardRowProps): ReactElement {
  const {t} = useTranslation('map');
  const {formatDistance, formatElevation} = useFormatter();
  const {durationS, effort, isWithinCapacity} = prediction;
  const {polyline, distanceM, elevationGainM} = card.path;
  const measures = [
    durationS !== null && toText(formatMinutes(durationS / 60)),
    elevationGainM !== null &&
      `↑\u00A0${toText(formatElevation(elevationGainM))}`,
  ];
  return (
    <Touchable
      testID="loop-card"
      accessibilityHint={t('cards.hint')}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-control border border-track py-1.5 pl-2 pr-3">
      <RouteThumbnail polyline={polyline} color={card.color} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="heading">{title}</Text>
          <Text variant="heading">{toText(formatDistance(distanceM))}</Text>
        </View>
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" tone="muted" className="shrink">
            {describeCard(card, t)}
          </Text>
          <Text variant="caption" tone="muted" className="shrink">
            {measures.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {effort !== null && (
          <View className="flex-row flex-wrap justify-between gap-x-2">
            {isWithinCapacity !== null && (
              <CapacityLabel isWithinCapacity={isWithinCapacity} />
            )}
            <Text variant="caption" tone="muted">
              {t('cards.effort', {effort: Math.round(effort)})}
            </Text>
          </View>
        )}
        {sunsetPlan && <SunsetLine plan={sunsetPlan} />}
      </View>
    </Touchable>
  );
}
