import {createFormatter} from './createFormatter';
import {formatMinutes, formatStopwatch, toText} from './quantity';

const metric = createFormatter({unitSystem: 'metric', uses24HourClock: true});
const imperial = createFormatter({
  unitSystem: 'imperial',
  uses24HourClock: false,
});
const EVENING_MS = Date.parse('2027-01-12T21:40:00Z');

function toPlainText(quantity) {
  return toText(quantity).replaceAll('\u00A0', ' ');
}

test.each([
  [441, '7 h 21 min'],
  [119.6, '2 h'],
  [-48, '−48 min'],
  [-0.2, '0 min'],
])('%d minutes are %s', (durationMin, expected) => {
  expect(toPlainText(formatMinutes(durationMin))).toBe(expected);
});

test.each([
  [1912, '31:52'],
  [299.6, '5:00'],
  [3725, '1:02:05'],
])('%d seconds are %s', (durationS, expected) => {
  expect(formatStopwatch(durationS)).toBe(expected);
});

test.each([
  ['run', '5:00 /km', '8:03 /mi'],
  ['ride', '12.0 km/h', '7.5 mph'],
  ['swim', '0:30 /100 m', '0:27 /100 yd'],
])('a %s has its own form of pace', (sport, ...expected) => {
  expect(
    [metric, imperial].map(formatter =>
      toPlainText(formatter.formatPace(10 / 3, sport)),
    ),
  ).toEqual(expected);
});

test('a speed of zero has no pace', () => {
  expect(toText(metric.formatPace(0, 'run'))).toBe('—');
});

test.each([
  [123, '120 m'],
  [996, '1.0 km'],
])('%d m nearby is %s', (distanceM, expected) => {
  expect(toPlainText(metric.formatNearbyDistance(distanceM))).toBe(expected);
});

test('a time uses the given UTC offset', () => {
  expect(metric.formatTime(EVENING_MS, 60)).toBe('22:40');
});

test('a time follows the 12-hour preference', () => {
  expect(imperial.formatTime(EVENING_MS, 0)).toBe('9:40\u00A0pm');
});
