import {getTimeOfDay} from './timeOfDay';

test.each([
  ['00:00', '00:30', 'night'],
  ['08:30', '10:30', 'midMorning'],
  ['16:05', '17:30', 'lateAfternoon'],
  ['23:00', '23:55', 'lateEvening'],
])('%s to %s local time is %s', (start, end, expectedName) => {
  const [startMs, endMs] = [start, end].map(time =>
    Date.parse(`2027-01-12T${time}+09:00`),
  );
  expect(getTimeOfDay({startMs, endMs}, 540)).toBe(expectedName);
});
