import {
  APPLE_WATCH_SOURCE,
  getSourceName,
  IPHONE_SOURCE,
} from './getSourceName';

test.each([
  [APPLE_WATCH_SOURCE, 'Apple Watch'],
  [IPHONE_SOURCE, 'iPhone'],
  ['com.apple.Health', 'Apple Health'],
  ['com.ouraring.oura', 'Oura'],
  ['com.whoop.android', 'WHOOP'],
  ['com.garmin.connect.mobile', 'Garmin'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
])('names the known source %s', (source, expectedName) => {
  expect(getSourceName(source)).toBe(expectedName);
});

test.each([
  ['whoop', 'WHOOP'],
  ['apple-watch', 'Apple Watch'],
  ['chest_strap', 'Chest Strap'],
])('names the plain source %s', (source, expectedName) => {
  expect(getSourceName(source)).toBe(expectedName);
});

test('names an unknown app by the last segment that is not generic', () => {
  expect(getSourceName('com.example.sleepDiary.android')).toBe('Sleep Diary');
});
