import {createPositions} from '../../../test/createTestRoute';
import {replayFixes, simulateFixes} from '../../../test/simulateFixes';
import {createRoutePath} from '../gpx/createRoutePath';
import {getGuidanceDisplay} from './getGuidanceDisplay';
import {createGuidancePath} from './guidancePath';

const path = createGuidancePath({
  ...createRoutePath(createPositions([0, 0], [600, 0], [600, 600])),
  sport: 'run',
});

function getDisplayAfter(distanceM, baselineSpeedMps) {
  const fixes = simulateFixes(createPositions([0, 0], [distanceM, 0]), 3);
  return getGuidanceDisplay(
    {path, routeDistanceM: 1200, baselineSpeedMps},
    replayFixes(path, fixes).finalState,
    fixes.at(-1),
  );
}

test('shows the distance to the next turn', () => {
  expect(getDisplayAfter(480, 4).next).toMatchObject({
    maneuver: {type: 'left'},
    distanceM: expect.closeTo(120, 0),
  });
});

test('the time left uses the baseline speed', () => {
  expect(getDisplayAfter(400, 4).remainingDurationS).toBeCloseTo(200, 0);
});

test('without a baseline there is no time left at first', () => {
  expect(getDisplayAfter(90, null).remainingDurationS).toBeNull();
});

test('without a baseline the time left later uses the speed so far', () => {
  expect(getDisplayAfter(300, null).remainingDurationS).toBeCloseTo(300, -1);
});
