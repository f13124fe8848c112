import sumBy from 'lodash/sumBy';
import {getPathLengthM} from '../../common/geometry/distance';
import {analyzeWorkout} from '../../src/lib/workouts/analyzeWorkout';
import {measureWorkout} from '../../src/lib/workouts/measureWorkout';
import {createWorkoutRecord, shiftTrack} from '../fixtures/workoutRecords';
import {readRecording} from './readRecording';

const RECORDINGS = [
  ['garmin_run_hr.gpx', 'run'],
  ['garmin_activity_hr.gpx', 'run'],
  ['runnerup_run_13_segments.gpx', 'run'],
  ['samsung_health_hr.gpx', 'run'],
  ['strava_activity_hr.gpx', 'ride'],
  ['endomondo_hr.gpx', 'run'],
  ['opentracks.gpx', 'ride'],
  ['garmin_basecamp_bom.gpx', 'walk'],
];

async function readRecord(fileName, sport) {
  const track = await readRecording(fileName);
  return createWorkoutRecord({sport, track, startMs: track[0].timeMs});
}

describe.each(RECORDINGS)('%s as a %s', (fileName, sport) => {
  let record;
  let distanceM;
  let bestEfforts;

  beforeAll(async () => {
    record = await readRecord(fileName, sport);
    ({distanceM, bestEfforts} = measureWorkout(record));
  });

  it.each([1000, 1609.344])(
    'has splits of %d m that sum to its distance',
    unitM => {
      const {splits} = analyzeWorkout({record, heartRatePoints: []}, unitM);
      expect(sumBy(splits, 'distanceM')).toBeCloseTo(distanceM, 3);
    },
  );

  it('loses at most 4% of the recorded line to stops and jumps', () => {
    const ratio = distanceM / getPathLengthM(record.track);
    expect(ratio).toBeGreaterThan(0.96);
    expect(ratio).toBeLessThanOrEqual(1.0001);
  });

  it('has no best effort far above its fastest split', () => {
    const {splits} = analyzeWorkout({record, heartRatePoints: []}, 1000);
    const fastestSplitMps = Math.max(...splits.map(split => split.speedMps));
    const fastestEffortMps = Math.max(
      0,
      ...bestEfforts.map(effort => effort.distanceM / effort.durationS),
    );
    expect(fastestEffortMps).toBeLessThan(fastestSplitMps * 1.2);
  });

  it('gains no best effort from a 300 m spike', () => {
    const pointCount = record.track.length;
    for (
      let index = 10;
      index < pointCount;
      index += Math.ceil(pointCount / 20)
    ) {
      const spiked = measureWorkout({
        ...record,
        track: shiftTrack(record.track, index, index + 1, 300),
      });
      const speedups = bestEfforts.map(
        (effort, rank) => effort.durationS / spiked.bestEfforts[rank].durationS,
      );
      expect(Math.max(1, ...speedups)).toBeLessThan(1.02);
    }
  });
});
