import {
  createRectangle,
  createTestPath,
  createTestPoi,
  TEST_ORIGIN,
} from '../../../test/createTestRoute';
import {MINUTE_MS} from '../time/durations';
import {findViewpoint, planSunset} from './sunset';

const TROMSO = {lat: 69.65, lon: 18.96};
const HELSINKI = {position: {lat: 60.17, lon: 24.94}, utcOffsetMin: 180};
const REYKJAVIK = {position: {lat: 64.15, lon: -21.94}, utcOffsetMin: 0};

function createViewpoint(distanceFromStartM, overrides = {}) {
  return {
    ...createTestPoi({category: 'viewpoint', ...overrides}),
    distanceFromStartM,
  };
}

/** A 6 km run at 5:00 a kilometre, by default an hour ahead of UTC. */
function plan(
  nowIso,
  {
    position = TEST_ORIGIN,
    utcOffsetMin = 60,
    viewpointM = 3000,
    ...pathOverrides
  } = {},
) {
  const path = createTestPath(createRectangle(2000, 1000), {
    distanceM: 6000,
    pois: [createViewpoint(viewpointM, {position})],
    ...pathOverrides,
  });
  return planSunset({
    path,
    sport: 'run',
    flatSpeedMps: 10 / 3,
    nowMs: Date.parse(nowIso),
    utcOffsetMin,
  });
}

test('the departure reaches the viewpoint 10 minutes before sunset', () => {
  const {sunsetMs, departureMs} = plan('2027-01-12T10:00:00+01:00');

  expect((sunsetMs - departureMs) / MINUTE_MS).toBeCloseTo(15 + 10);
});

test('gain before the viewpoint brings the departure forward', () => {
  const {sunsetMs, departureMs} = plan('2027-01-12T10:00:00+01:00', {
    elevationProfileM: [100, 200, 100],
    elevationGainM: 100,
  });

  expect((sunsetMs - departureMs) / MINUTE_MS).toBeCloseTo(15 + 3 + 10);
});

test.each([
  ['2027-01-12T00:05:00+01:00', '2027-01-12', false],
  ['2027-01-12T16:35:00+01:00', '2027-01-13', true],
  ['2027-01-12T23:55:00+01:00', '2027-01-13', true],
])('at %s the plan is for %s', (nowIso, expectedDate, isTomorrow) => {
  const schedule = plan(nowIso);

  expect(new Date(schedule.sunsetMs).toISOString().slice(0, 13)).toBe(
    `${expectedDate}T15`,
  );
  expect(schedule.isTomorrow).toBe(isTomorrow);
});

test.each([
  [6000, false],
  [15_000, true],
])(
  'on a %d m loop, a return after dark is %s',
  (distanceM, isExpectedAfterDark) => {
    expect(
      plan('2027-01-12T10:00:00+01:00', {distanceM}).isReturnAfterDark,
    ).toBe(isExpectedAfterDark);
  },
);

test.each([
  ['2027-06-21T12:00:00Z', 'sunAlwaysUp'],
  ['2027-12-21T12:00:00Z', 'sunAlwaysDown'],
])('in Tromsø at %s the status is %s', (nowIso, status) => {
  expect(plan(nowIso, {position: TROMSO})).toEqual({status});
});

test('the previous night’s dusk, after midnight, is not taken for tonight’s', () => {
  expect(plan('2027-06-21T12:00:00+03:00', HELSINKI).isReturnAfterDark).toBe(
    false,
  );
});

test('a departure before midnight is today, also for a sunset after midnight', () => {
  expect(plan('2027-06-21T12:00:00Z', REYKJAVIK).isTomorrow).toBe(false);
});

test('a departure that has passed is not offered for a sunset after midnight', () => {
  const nowIso = '2027-06-21T23:55:00Z';

  expect(plan(nowIso, REYKJAVIK).departureMs).toBeGreaterThan(
    Date.parse(nowIso),
  );
});

test('a date whose sunset moves past midnight has a schedule', () => {
  expect(
    plan('2027-05-17T12:00:00+02:00', {position: TROMSO, utcOffsetMin: 120})
      .status,
  ).toBe('scheduled');
});

test('a path without a viewpoint has no plan', () => {
  expect(plan('2027-01-12T10:00:00+01:00', {pois: []})).toBeNull();
});

test('the highest of several viewpoints is chosen', () => {
  const pois = [
    createViewpoint(0, {id: 'bridge'}),
    createViewpoint(3000, {id: 'summit'}),
  ];

  expect(
    findViewpoint(
      createTestPath(createRectangle(2000, 1000), {
        pois,
        elevationProfileM: [100, 300, 100],
      }),
    ).id,
  ).toBe('summit');
});
