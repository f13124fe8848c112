import {createPositions, createRectangle} from '../../../test/createTestRoute';
import {
  addGpsError,
  createFix,
  replayFixes,
  simulateFixes,
} from '../../../test/simulateFixes';
import {createRoutePath} from '../gpx/createRoutePath';
import {createGuidancePath} from './guidancePath';

const createPath = positions =>
  createGuidancePath({...createRoutePath(positions), sport: 'run'});

/** One fix a second at each `[eastM, northM, accuracyM]`. */
const createFixes = (...offsets) =>
  offsets.map(([eastM, northM, accuracyM], index) =>
    createFix(createPositions([eastM, northM])[0], index * 1000, accuracyM),
  );
const repeat = (count, offset) => Array(count).fill(offset);

const STRAIGHT = createPositions([0, 0], [2000, 0]);
const LOOP = createRectangle(600, 400);
const OUT_AND_BACK = createPositions([0, 0], [1000, 0], [0, 0]);
const FIGURE_OF_EIGHT = createPositions(
  [0, 0],
  [400, 300],
  [400, 0],
  [0, 300],
  [0, 0],
);
const SWITCHBACKS = createPositions(
  [0, 0],
  [200, 0],
  [200, 20],
  [0, 20],
  [0, 40],
  [200, 40],
  [200, 60],
  [0, 60],
);
const LAPS = Array(5).fill(createRectangle(130, 70)).flat();

describe('off-route alerts', () => {
  const getAlertTypes = (...offsets) =>
    replayFixes(
      createPath(STRAIGHT),
      createFixes([0, 0], ...offsets),
    ).statusAlertTypes.slice(1);

  test('raises one alert after 5 s beyond 30 m', () => {
    expect(getAlertTypes(...repeat(6, [10, 31]))).toEqual(['offRoute']);
  });

  test('raises one when the clock is set back during the deviation', () => {
    const fixes = createFixes([0, 0], ...repeat(7, [10, 40])).map(
      (fix, index) =>
        index < 2 ? {...fix, timeMs: fix.timeMs + 3_600_000} : fix,
    );
    expect(replayFixes(createPath(STRAIGHT), fixes).statusAlertTypes).toContain(
      'offRoute',
    );
  });

  test('raises none after 4 s', () => {
    expect(getAlertTypes(...repeat(5, [10, 40]))).toEqual([]);
  });

  test('raises none within 30 m', () => {
    expect(getAlertTypes(...repeat(20, [10, 29]))).toEqual([]);
  });

  test('restarts the timer at a fix near the line', () => {
    expect(
      getAlertTypes(...repeat(4, [10, 40]), [10, 20], ...repeat(4, [10, 40])),
    ).toEqual([]);
  });

  test('stays off route at 16 m', () => {
    expect(getAlertTypes(...repeat(6, [10, 40]), [10, 16])).toEqual([
      'offRoute',
    ]);
  });

  test('is back on route at 14 m', () => {
    expect(getAlertTypes(...repeat(6, [10, 40]), [10, 14])).toEqual([
      'offRoute',
      'backOnRoute',
    ]);
  });

  test('an inaccurate fix raises no alert', () => {
    expect(getAlertTypes(...repeat(20, [10, 80, 31]))).toEqual([]);
  });

  test('an inaccurate fix clears no alert', () => {
    expect(getAlertTypes(...repeat(6, [10, 40]), [10, 0, 31])).toEqual([
      'offRoute',
    ]);
  });

  test('the alert points back to the line', () => {
    const {alerts} = replayFixes(
      createPath(STRAIGHT),
      createFixes([0, 0], ...repeat(6, [10, 40])),
    );
    expect(alerts[1]).toMatchObject({
      distanceM: expect.closeTo(40, 0),
      bearingDeg: expect.closeTo(180, 0),
    });
  });

  test('raises none before the route is first reached', () => {
    expect(
      replayFixes(createPath(STRAIGHT), createFixes(...repeat(30, [0, 200])))
        .alerts,
    ).toEqual([]);
  });
});

describe.each([
  ['a loop', LOOP],
  ['an out-and-back', OUT_AND_BACK],
  ['a figure of eight', FIGURE_OF_EIGHT],
  ['switchbacks 20 m apart', SWITCHBACKS],
  ['five laps', LAPS],
])('%s with 12 m of bias and 4 m of noise', (_, positions) => {
  const path = createPath(positions);
  const replays = Array.from({length: 12}, (__, seed) =>
    replayFixes(
      path,
      addGpsError(simulateFixes(positions), {biasM: 12, noiseM: 4, seed}),
    ),
  );

  test('arrives without a false alert', () => {
    for (const {statusAlertTypes} of replays) {
      expect(statusAlertTypes).toEqual(['routeReached', 'arrived']);
    }
  });

  test('progress stays within 75 m of the true distance', () => {
    const errorsM = replays.flatMap(({states}) =>
      states.map((state, index) =>
        Math.abs(state.progress.distanceAlongM - 3 * index),
      ),
    );
    expect(Math.max(...errorsM)).toBeLessThan(75);
  });
});

describe('leaving the planned order', () => {
  const replayWalk = (routePositions, ...offsets) =>
    replayFixes(
      createPath(routePositions),
      simulateFixes(createPositions(...offsets)),
    );

  test('a walk to the start along the last stretch of a loop does not finish it', () => {
    const {finalState} = replayWalk(LOOP, [0, 200], [0, 0], [100, 0]);
    expect(finalState).toMatchObject({
      status: 'onRoute',
      progress: {distanceAlongM: expect.closeTo(100, -1)},
    });
  });

  test('a start in the wrong direction around a loop is off route', () => {
    expect(replayWalk(LOOP, [0, 0], [0, 300]).statusAlertTypes).toEqual([
      'routeReached',
      'offRoute',
    ]);
  });

  test('a route can be joined midway', () => {
    expect(
      replayWalk(STRAIGHT, [900, 100], [900, 0]).finalState.progress
        .distanceAlongM,
    ).toBeCloseTo(900, -1);
  });

  test('a detour rejoins further along', () => {
    const {statusAlertTypes} = replayWalk(
      STRAIGHT,
      [0, 0],
      [100, 0],
      [100, 200],
      [1200, 200],
      [1200, 0],
      [2000, 0],
    );
    expect(statusAlertTypes).toEqual([
      'routeReached',
      'offRoute',
      'backOnRoute',
      'arrived',
    ]);
  });

  test('an early turn on an out-and-back moves to the return leg', () => {
    expect(
      replayWalk(OUT_AND_BACK, [0, 0], [500, 0], [300, 0]).finalState.progress
        .distanceAlongM,
    ).toBeCloseTo(1700, -1);
  });

  test('the wrong branch at a crossing raises an alert before it is accepted', () => {
    const {statusAlertTypes} = replayWalk(
      FIGURE_OF_EIGHT,
      [0, 0],
      [200, 150],
      [0, 300],
    );
    expect(statusAlertTypes).toEqual([
      'routeReached',
      'offRoute',
      'backOnRoute',
    ]);
  });

  test('progress resumes without an alert after ten minutes without fixes', () => {
    const fixes = simulateFixes(STRAIGHT);
    const {statusAlertTypes} = replayFixes(createPath(STRAIGHT), [
      ...fixes.slice(0, 10),
      ...fixes.slice(610),
    ]);
    expect(statusAlertTypes).toEqual(['routeReached', 'arrived']);
  });

  test('a jump back to the start of a loop does not finish it', () => {
    const fixes = [
      ...simulateFixes(createPositions([0, 0], [200, 0])),
      createFix(LOOP[0], 70_000),
    ];
    expect(replayFixes(createPath(LOOP), fixes).statusAlertTypes).toEqual([
      'routeReached',
    ]);
  });

  test('walking back to the start of a loop does not finish it', () => {
    expect(replayWalk(LOOP, [0, 0], [200, 0], [0, 0]).statusAlertTypes).toEqual(
      ['routeReached'],
    );
  });

  test('ten minutes at rest on the start line of a loop do not finish it', () => {
    const fixes = addGpsError(createFixes(...repeat(600, [0, 0])), {
      biasM: 10,
      noiseM: 5,
      seed: 1,
    });
    expect(replayFixes(createPath(LOOP), fixes).statusAlertTypes).toEqual([
      'routeReached',
    ]);
  });
});

describe('a recording with clusters of near-stationary points', () => {
  const createCluster = eastM =>
    repeat(6, [
      [eastM, 20],
      [eastM - 15, 0],
      [eastM, -20],
      [eastM, 0],
    ]).flat();
  const fixes = simulateFixes(createPositions([0, 0], [1000, 0]));

  test.each([
    ['midway', 500],
    ['at the finish', 1000],
  ])('%s need not be retraced', (_, eastM) => {
    const path = createPath(
      createPositions([0, 0], [eastM, 0], ...createCluster(eastM), [1000, 0]),
    );
    expect(replayFixes(path, fixes).statusAlertTypes).toEqual([
      'routeReached',
      'arrived',
    ]);
  });
});

describe('maneuver announcements', () => {
  const getManeuverAlerts = (positions, fixes) =>
    replayFixes(createPath(positions), fixes).alerts.filter(
      alert => 'maneuver' in alert,
    );

  test('each turn is announced once ahead and once at the corner, despite noise', () => {
    const alerts = getManeuverAlerts(
      LOOP,
      addGpsError(simulateFixes(LOOP), {biasM: 0, noiseM: 5, seed: 3}),
    );
    expect(alerts.map(alert => alert.type)).toEqual(
      repeat(3, ['maneuverAhead', 'maneuverNow']).flat(),
    );
  });

  test('a turn that follows closely is announced with the one before it', () => {
    const positions = createPositions([0, 0], [300, 0], [300, 40], [600, 40]);
    expect(
      getManeuverAlerts(positions, simulateFixes(positions))[1],
    ).toMatchObject({
      maneuver: {type: 'left'},
      followingManeuver: {type: 'right'},
    });
  });
});

test('follows a route across the antimeridian', () => {
  const positions = [
    {lat: -16.8, lon: 179.995},
    {lat: -16.8, lon: -179.995},
  ];
  expect(
    replayFixes(createPath(positions), simulateFixes(positions))
      .statusAlertTypes,
  ).toEqual(['routeReached', 'arrived']);
});
