import {
  DEFAULT_WATCH_SETTINGS,
  TARGET_RANGE_SPORTS,
} from '../../models/watchSettings';
import {createFormatter} from '../format/createFormatter';
import {LENGTH_UNITS} from '../format/units';
import {createRangeScale, listBoundSteps, moveBound} from './rangeScale';
import {describeRange} from './targetRanges';

function describeMove(unitSystem, sport, type, bound, step) {
  const scale = createRangeScale(sport, type, LENGTH_UNITS[unitSystem].long);
  const bounds = moveBound(
    scale,
    DEFAULT_WATCH_SETTINGS.targetRanges[sport][type],
    bound,
    step,
  );
  return describeRange(
    createFormatter({unitSystem, uses24HourClock: true}),
    sport,
    type,
    bounds,
  );
}

test('the lower bound of a pace is the faster one', () => {
  expect(describeMove('metric', 'run', 'speed', 'lower', 300)).toBe(
    '5:00–6:00\u00A0/km',
  );
});

test('a bound that passes the other pushes it along', () => {
  expect(describeMove('metric', 'run', 'heartRate', 'lower', 160)).toBe(
    '160–161\u00A0bpm',
  );
});

test('a range set in kilometres moves to whole steps in miles', () => {
  expect(describeMove('imperial', 'ride', 'speed', 'upper', 20)).toBe(
    '14.0–20.0\u00A0mph',
  );
});

test.each(TARGET_RANGE_SPORTS)(
  'every step leaves a valid speed range for a %s',
  sport => {
    const scale = createRangeScale(sport, 'speed', LENGTH_UNITS.imperial.long);
    const ranges = ['lower', 'upper'].flatMap(bound =>
      listBoundSteps(scale, bound).map(step =>
        moveBound(
          scale,
          DEFAULT_WATCH_SETTINGS.targetRanges[sport].speed,
          bound,
          step,
        ),
      ),
    );

    expect(ranges.filter(({min, max}) => !(min > 0 && min < max))).toEqual([]);
  },
);
