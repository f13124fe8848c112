import {i18n} from '../../i18n';
import type {WorkoutDetail, WorkoutSummary} from '../../models/workout';
import {generateGpxChunks} from '../gpx/writeGpx';
import {formatIsoTime} from './exportRows';
import {ACTIVITY_TYPES, listTrackSamples} from './workoutSamples';

/** Such as 2027-01-10-0812-run, which sorts by time. */
export function getWorkoutFileStem({
  startMs,
  utcOffsetMin,
  sport,
}: WorkoutSummary): string {
  return `${formatIsoTime(startMs, utcOffsetMin).slice(0, 16).replace('T', '-').replace(':', '')}-${sport}`;
}

export function generateWorkoutGpx(detail: WorkoutDetail): Iterable<string> {
  const {sport, date} = detail.summary;
  return generateGpxChunks([
    {
      name: `${i18n.t(`sports.${sport}`)} ${date}`,
      type: ACTIVITY_TYPES[sport],
      points: listTrackSamples(detail),
    },
  ]);
}
