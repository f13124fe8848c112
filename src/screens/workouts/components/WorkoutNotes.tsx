import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {formatStopwatch, toText} from '../../../lib/format/quantity';
import {getSourceName} from '../../../lib/sources/getSourceName';
import {SECOND_MS} from '../../../lib/time/durations';
import {getDurationMs} from '../../../lib/time/intervals';
import type {AnalyzedWorkout} from '../useWorkout';
import {useWorkoutFormatter} from '../workoutFormatter';

/** Explains what the numbers above leave out, and names their source. */
export function WorkoutNotes({
  workout: {
    summary,
    record,
    analysis: {track},
  },
}: {
  workout: AnalyzedWorkout;
}): ReactElement {
  const {t} = useTranslation('workouts');
  const formatter = useWorkoutFormatter();
  const {sport, distanceM, movingDurationS} = summary;
  const elapsedS = getDurationMs(summary) / SECOND_MS;
  const trackM = track?.distancesM[track.distancesM.length - 1];
  const formatDistance = (valueM: number): string =>
    toText(formatter.formatSportDistance(valueM, sport));
  const isRouteExpected =
    sport !== 'other' && !record.poolLengthM && !record.isTrackConsentRequired;

  const notes = [
    !track && isRouteExpected && t('detail.noTrack'),
    trackM &&
      distanceM &&
      Math.abs(trackM / distanceM - 1) > 0.01 &&
      t('detail.partialTrack', {
        track: formatDistance(trackM),
        total: formatDistance(distanceM),
      }),
    elapsedS - movingDurationS >= 1 &&
      t('detail.elapsed', {duration: formatStopwatch(elapsedS)}),
    t('detail.source', {source: getSourceName(summary.source)}),
  ].filter(note => typeof note === 'string');

  return (
    <View className="gap-1 px-4 py-1">
      {notes.map(note => (
        <Text key={note} variant="caption" tone="muted" className="text-center">
          {note}
        </Text>
      ))}
    </View>
  );
}
