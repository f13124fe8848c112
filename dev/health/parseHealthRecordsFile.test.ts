import {parseHealthRecordsFile} from './parseHealthRecordsFile';

const interval = {
  id: 'a',
  source: 'watch',
  start: '2026-03-08T01:00:00-05:00',
  end: '2026-03-08T07:00:00-04:00',
};

test('sleep takes the offset of its end, and a workout that of its start', () => {
  const text = JSON.stringify({
    sleepSamples: [{...interval, stage: 'core'}],
    workouts: [{...interval, sport: 'run'}],
  });

  expect(parseHealthRecordsFile(text)).toMatchObject({
    sleepSamples: [{startMs: Date.parse(interval.start), utcOffsetMin: -240}],
    workouts: [{endMs: Date.parse(interval.end), utcOffsetMin: -300}],
    hrvSamples: [],
  });
});

test.each([
  ['{"sleep', 'not JSON'],
  ['[]', 'root'],
  ['{"nights": []}', 'nights'],
  [
    JSON.stringify({
      sleepSamples: [{...interval, stage: 'core', end: '2026-03-08T07:00:00'}],
    }),
    'sleepSamples[0].end: expected an ISO 8601 time with a UTC offset',
  ],
])('%s is refused with a message that names the fault', (text, message) => {
  expect(() => parseHealthRecordsFile(text)).toThrow(message);
});
