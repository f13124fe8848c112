import {getDistanceM} from '../../../common/geometry/distance';
import {
  createStraightTrack,
  createWorkoutRecord,
  toTimeMs,
} from '../../../test/fixtures/workoutRecords';
import {buildWorkoutTimeline} from '../workouts/workoutTimeline';
import {getTrackReading, resampleTrack} from './trackSampling';

const points = createStraightTrack([
  {durationS: 500, speedMps: 2},
  {durationS: 250, speedMps: 4, gradient: 0.05},
]);
const track = buildWorkoutTimeline(
  createWorkoutRecord({track: points, endMs: toTimeMs(750), distanceM: 2000}),
).track!;

test('positions are equally spaced whatever the pace', () => {
  const positions = resampleTrack(track);
  expect(getDistanceM(positions[0], positions[1])).toBeCloseTo(
    getDistanceM(positions.at(-2)!, positions.at(-1)!),
  );
});

test.each([
  [0, 2],
  [0.25, 2],
  [0.75, 4],
  [1, 4],
])('the speed at ratio %d is %d m/s', (ratio, speedMps) => {
  expect(getTrackReading(track, ratio).speedMps).toBeCloseTo(speedMps);
});

test('reads the elevation at the runner', () => {
  expect(getTrackReading(track, 0.75).elevationM).toBeCloseTo(125, 0);
});
