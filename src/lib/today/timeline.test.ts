import {HOUR_MS} from '../time/durations';
import {createTimeline} from './timeline';

const EMPTY_DAY = {night: null, naps: [], bedtimeMs: null};

function createInterval(startHour, endHour) {
  return {startMs: startHour * HOUR_MS, endMs: endHour * HOUR_MS};
}

test('a night that began yesterday starts at the left edge', () => {
  const {segments} = createTimeline(
    {...EMPTY_DAY, night: createInterval(-1, 6)},
    [],
    0,
    0,
  );

  expect(segments).toEqual([{type: 'sleep', startRatio: 0, endRatio: 0.25}]);
});

test('a nap that ended yesterday evening is left out', () => {
  expect(
    createTimeline({...EMPTY_DAY, naps: [createInterval(-5, -4)]}, [], 0, 0)
      .segments,
  ).toEqual([]);
});

test('a workout and the present time sit at their share of the day', () => {
  expect(
    createTimeline(EMPTY_DAY, [createInterval(6, 12)], 0, 18 * HOUR_MS),
  ).toEqual({
    nowRatio: 0.75,
    segments: [{type: 'workout', startRatio: 0.25, endRatio: 0.5}],
  });
});

test('a bedtime after midnight lengthens the line', () => {
  const {segments} = createTimeline(
    {...EMPTY_DAY, bedtimeMs: 25 * HOUR_MS},
    [],
    0,
    0,
  );

  expect(segments).toEqual([
    {type: 'plannedSleep', startRatio: 25 / 26, endRatio: 1},
  ]);
});
