import Trophy from 'lucide-react-native/icons/trophy';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {QuantityText} from '../../../components/MetricValue';
import {RouteThumbnail} from '../../../components/RouteThumbnail';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {SPORT_ICONS} from '../../../constants/sportIcons';
import {formatDate} from '../../../lib/format/formatDate';
import {toText} from '../../../lib/format/quantity';
import type {WorkoutSummary} from '../../../models/workout';
import {SPORT_COLORS} from '../../../themes/dataColors';
import {useTheme} from '../../../themes/ThemeProvider';
import {useWorkoutFormatter} from '../workoutFormatter';

const THUMBNAIL_SIZE = 52;

function WorkoutThumbnail({
  summary: {sport, overviewPolyline},
}: {
  summary: WorkoutSummary;
}): ReactElement {
  const Icon = SPORT_ICONS[sport];
  return overviewPolyline ? (
    <RouteThumbnail
      polyline={overviewPolyline}
      color={SPORT_COLORS[sport]}
      size={THUMBNAIL_SIZE}
    />
  ) : (
    <View
      className="items-center justify-center rounded-inner bg-screen"
      style={{width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE}}>
      <Icon size={24} color={SPORT_COLORS[sport]} />
    </View>
  );
}

interface WorkoutRowProps {
  summary: WorkoutSummary;
  hasPersonalBest: boolean;
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
  onPress: (workoutId: string) => void;
}

export const WorkoutRow = memo(function WorkoutRowView({
  summary,
  hasPersonalBest,
  isFirstInMonth,
  isLastInMonth,
  onPress,
}: WorkoutRowProps): ReactElement {
  const {t} = useTranslation('workouts');
  const {colors} = useTheme();
  const formatter = useWorkoutFormatter();
  const [mainStatistic, ...otherStatistics] = formatter.listStatistics(summary);
  const details = otherStatistics
    .slice(0, 2)
    .map(({quantity}) => toText(quantity));
  return (
    <View
      className={`bg-card px-3 ${isFirstInMonth ? 'rounded-t-card pt-1.5' : ''} ${isLastInMonth ? 'rounded-b-card pb-1.5' : ''}`}>
      <Touchable
        testID={`workout-${summary.date}`}
        onPress={() => onPress(summary.id)}
        className="flex-row items-center gap-3 py-1.5 pr-1">
        <WorkoutThumbnail summary={summary} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <View className="shrink flex-row items-center gap-1.5">
              <Text variant="label" className="shrink">
                {formatter.formatTitle(summary)}
              </Text>
              {hasPersonalBest && (
                <View
                  role="img"
                  aria-label={t('list.hasBest')}
                  className="rounded-full bg-warning-tint p-1">
                  <Trophy size={12} color={colors.warning} />
                </View>
              )}
            </View>
            <QuantityText variant="heading" quantity={mainStatistic.quantity} />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="caption" tone="muted">
              {formatDate(summary.date, 'short')}
            </Text>
            <Text variant="caption" tone="muted">
              {details.length === 0 && summary.effort !== null
                ? t('list.effort', {effort: Math.round(summary.effort)})
                : details.join(' · ')}
            </Text>
          </View>
        </View>
      </Touchable>
    </View>
  );
});
