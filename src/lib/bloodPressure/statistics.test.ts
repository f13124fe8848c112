import {
  computeAverage,
  filterReadingsByRange,
  formatPressure,
  getDayPeriod,
  summarizeReadings,
} from './statistics';

function createReading(localTime: string, systolic = 120, diastolic = 80) {
  return {
    id: localTime,
    source: 'cuff',
    utcOffsetMin: -300,
    timeMs: Date.parse(`${localTime}-05:00`),
    systolic,
    diastolic,
  };
}

test.each([
  ['03:59:59', null],
  ['04:00:00', 'morning'],
  ['11:59:59', 'morning'],
  ['12:00:00', null],
  ['17:59:59', null],
  ['18:00:00', 'evening'],
  ['23:59:59', 'evening'],
  ['00:00:00', null],
])('the period of local time %s is %s', (time, expectedPeriod) => {
  expect(getDayPeriod(createReading(`2027-01-10T${time}`))).toBe(
    expectedPeriod,
  );
});

test('an average excludes readings with systolic below diastolic', () => {
  const readings = [
    createReading('2027-01-10T07:00', 120, 80),
    createReading('2027-01-10T08:00', 131, 85),
    createReading('2027-01-10T09:00', 70, 125),
  ];
  expect(computeAverage(readings)).toEqual({
    systolic: 125.5,
    diastolic: 82.5,
    readingCount: 2,
  });
});

test('a summary of invalid readings holds only their count', () => {
  expect(
    summarizeReadings([createReading('2027-01-10T07:00', 70, 125)]),
  ).toEqual({
    overall: null,
    morning: null,
    evening: null,
    dailyRanges: [],
    invalidReadingCount: 1,
  });
});

test('an afternoon reading counts in the overall average only', () => {
  const summary = summarizeReadings([
    createReading('2027-01-10T07:00', 130),
    createReading('2027-01-10T14:00', 150),
    createReading('2027-01-10T20:00', 110),
  ]);
  expect([
    summary.overall?.readingCount,
    summary.morning?.systolic,
    summary.evening?.systolic,
  ]).toEqual([3, 130, 110]);
});

test('daily ranges group by local date, oldest first', () => {
  const {dailyRanges} = summarizeReadings([
    createReading('2027-01-12T07:00', 118, 76),
    createReading('2027-01-10T23:30', 132, 78),
    createReading('2027-01-10T07:00', 121, 84),
  ]);
  expect(dailyRanges).toEqual([
    {
      date: '2027-01-10',
      systolic: {min: 121, max: 132},
      diastolic: {min: 78, max: 84},
      readingCount: 2,
    },
    {
      date: '2027-01-12',
      systolic: {min: 118, max: 118},
      diastolic: {min: 76, max: 76},
      readingCount: 1,
    },
  ]);
});

test('a date range includes both of its ends in local time', () => {
  const readings = ['09T23:59', '10T00:00', '11T23:59', '12T00:00'].map(time =>
    createReading(`2027-01-${time}`),
  );
  expect(
    filterReadingsByRange(readings, {
      startDate: '2027-01-10',
      endDate: '2027-01-11',
    }),
  ).toEqual(readings.slice(1, 3));
});

test('a pressure is formatted in whole mmHg', () => {
  expect(formatPressure({systolic: 123.5, diastolic: 79.4})).toBe('124/79');
});
