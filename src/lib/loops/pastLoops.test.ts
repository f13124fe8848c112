import {decodePolyline} from '../../../common/geometry/polyline';
import {
  createPositions,
  createRectangle,
  createTestTrack,
  TEST_ORIGIN,
} from '../../../test/createTestRoute';
import {
  createWorkoutRecord,
  WORKOUT_START_MS,
} from '../../../test/fixtures/workoutRecords';
import {simulateFixes} from '../../../test/simulateFixes';
import {createPastLoopPath, findPastLoopIds} from './pastLoops';

const REQUEST = {start: TEST_ORIGIN, sport: 'run', targetDistanceM: 5000};
const LOOP = createRectangle(1500, 1000);

function createRecord(positions) {
  return createWorkoutRecord({
    track: simulateFixes(positions).map(({lat, lon, timeMs}) => ({
      lat,
      lon,
      elevationM: null,
      timeMs: WORKOUT_START_MS + timeMs,
    })),
  });
}

test('a past loop from the start, within tolerance, is found', () => {
  expect(
    findPastLoopIds([createTestTrack(LOOP, {id: 'loop'})], REQUEST),
  ).toEqual(['loop']);
});

test.each([
  ['another sport', createTestTrack(LOOP, {sport: 'ride'})],
  ['a loop 12% too long', createTestTrack(createRectangle(1800, 1000))],
  ['a one-way run', createTestTrack(createPositions([0, 0], [5000, 0]))],
  [
    'a loop from 200 m away',
    createTestTrack(createPositions([200, 0], [2700, 0], [200, 0])),
  ],
])('%s is not found', (_, track) => {
  expect(findPastLoopIds([track], REQUEST)).toEqual([]);
});

test('the path starts and ends at the requested position, and counts the connectors', () => {
  const [start] = createPositions([-100, 0]);
  const path = createPastLoopPath(createRecord(LOOP), {...REQUEST, start});
  const positions = decodePolyline(path.polyline);

  expect(positions[0].lon).toBeCloseTo(start.lon, 5);
  expect(positions.at(-1)).toEqual(positions[0]);
  expect(path.distanceM).toBeCloseTo(5200, -2);
});

test('a track that the connectors take out of tolerance gives no path', () => {
  const [start] = createPositions([-140, 0]);

  expect(
    createPastLoopPath(createRecord(createRectangle(1650, 1000)), {
      ...REQUEST,
      start,
    }),
  ).toBeNull();
});
