import {
  createPositions,
  createRectangle,
  createTestTrack,
} from '../../../test/createTestRoute';
import {filterTracks, omitSaturatedTracks} from './heatmap';

const LOOP = createRectangle(1500, 1000);
const TRACKS = [
  createTestTrack(LOOP, {id: 'run-2027', date: '2027-01-01'}),
  createTestTrack(LOOP, {id: 'run-2026', date: '2026-12-31'}),
  createTestTrack(LOOP, {id: 'ride-2026', date: '2026-06-01', sport: 'ride'}),
];

test.each([
  [{sport: 'run', year: null}, ['run-2027', 'run-2026']],
  [{sport: null, year: 2026}, ['run-2026', 'ride-2026']],
  [{sport: 'ride', year: 2027}, []],
])('the filter %j keeps %j', (filter, expectedIds) => {
  expect(filterTracks(TRACKS, filter).map(({workout}) => workout.id)).toEqual(
    expectedIds,
  );
});

test('a route run 500 times is drawn 8 times', () => {
  expect(omitSaturatedTracks(Array(500).fill(TRACKS[0]))).toHaveLength(8);
});

test('an old track with one detour is kept', () => {
  const detourTrack = createTestTrack([...LOOP, ...createPositions([-400, 0])]);

  expect(
    omitSaturatedTracks([...Array(20).fill(TRACKS[0]), detourTrack]),
  ).toContain(detourTrack);
});
