import {MINUTE_MS} from '../time/durations';
import {buildStressLine} from './stressLine';

function buildValues(stressByMinute: Record<number, number>) {
  const points = Object.entries(stressByMinute).map(([minute, stress]) => ({
    timeMs: Number(minute) * MINUTE_MS,
    stress,
  }));
  return buildStressLine(points).map(point => point.y);
}

test('a gap of 10 minutes is bridged', () => {
  expect(buildValues({0: 50, 15: 50})).toEqual([null, 50, 50, null]);
});

test('a longer gap breaks the line, and smoothing does not cross it', () => {
  expect(buildValues({0: 20, 20: 80})).toEqual([
    null,
    20,
    null,
    null,
    80,
    null,
  ]);
});

test('a spike is averaged with its neighbours', () => {
  expect(buildValues({0: 40, 5: 40, 10: 70, 15: 40, 20: 40})[3]).toBe(50);
});

test('a day without points has no line', () => {
  expect(buildValues({})).toEqual([]);
});
