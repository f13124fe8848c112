import {getDistanceM} from '../../../common/geometry/distance';
import {
  createStraightTrack,
  createWorkoutRecord,
} from '../../../test/fixtures/workoutRecords';
import {buildWorkoutTimeline} from '../workouts/workoutTimeline';
import {listVisibleLines, normalizeLines, PRIVACY_RADIUS_M} from './recapRoute';

function createTrack(legs, sport = 'run') {
  return buildWorkoutTimeline(
    createWorkoutRecord({sport, track: createStraightTrack(legs)}),
  ).track;
}

/** Checks the midpoint of each step as well as its ends. */
function getClearanceM(lines, position) {
  const positions = lines.flatMap(line => [
    ...line,
    ...line.slice(1).map((point, index) => ({
      lat: (point.lat + line[index].lat) / 2,
      lon: point.lon,
    })),
  ]);
  return Math.min(...positions.map(point => getDistanceM(point, position)));
}

const oneWayTrack = createTrack([{durationS: 1000, speedMps: 3}]);

describe('listVisibleLines', () => {
  it.each([
    ['start', 0],
    ['finish', -1],
  ])('hides the %s, and little more', (_, index) => {
    const clearanceM = getClearanceM(
      listVisibleLines(oneWayTrack, true),
      oneWayTrack.points.at(index),
    );
    expect(clearanceM).toBeGreaterThan(PRIVACY_RADIUS_M);
    expect(clearanceM).toBeLessThan(PRIVACY_RADIUS_M + 10);
  });

  it('hides a later pass by the start', () => {
    const track = createTrack([
      {durationS: 300, speedMps: 3},
      {durationS: 700, speedMps: -3},
    ]);
    const lines = listVisibleLines(track, true);
    expect(lines).toHaveLength(2);
    expect(getClearanceM(lines, track.points[0])).toBeGreaterThan(
      PRIVACY_RADIUS_M,
    );
  });

  it('draws no step across the start when steps are longer than the radius', () => {
    const track = createTrack(
      [
        {durationS: 5000, speedMps: 12},
        {durationS: 20_000, speedMps: -12},
      ],
      'ride',
    );
    expect(
      getClearanceM(listVisibleLines(track, true), track.points[0]),
    ).toBeGreaterThan(PRIVACY_RADIUS_M);
  });

  it('hides the whole of a route that stays near its start', () => {
    expect(
      listVisibleLines(
        createTrack([
          {durationS: 60, speedMps: 3},
          {durationS: 60, speedMps: -3},
        ]),
        true,
      ),
    ).toEqual([]);
  });

  it('keeps both ends on request', () => {
    const [line] = listVisibleLines(oneWayTrack, false);
    expect([line[0].progress, line.at(-1).progress]).toEqual([0, 1]);
  });
});

describe('normalizeLines', () => {
  it('lays a northward route across the figure and keeps no coordinates', () => {
    const [line] = normalizeLines(listVisibleLines(oneWayTrack, false));
    expect(line.at(-1)).toEqual({
      x: 1,
      y: 0,
      z: expect.closeTo(0),
      progress: 1,
    });
  });
});
