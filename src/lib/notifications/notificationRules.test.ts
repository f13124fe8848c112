import {createFormatter} from '../format/createFormatter';
import {planBedtime, planRecommendation} from './notificationRules';

const formatter = createFormatter({
  unitSystem: 'metric',
  uses24HourClock: true,
});

test('the usual wake time is read in the phone’s zone', () => {
  const night = {endMs: Date.parse('2027-01-12T04:00-05:00'), asleepMin: 400};
  const metrics = {
    date: '2027-01-12',
    night,
    naps: [],
    sleepScore: 80,
    recovery: 50,
    trainingRecommendation: 'easy',
    medianWakeMinuteOfDay: 7 * 60,
  };
  expect(
    planRecommendation(metrics, {
      nowMs: night.endMs,
      utcOffsetMin: -300,
      deliveredDate: null,
    }).timeMs,
  ).toBe(Date.parse('2027-01-12T07:00-05:00'));
});

test('a bedtime after midnight keeps its reminder when the date changes', () => {
  const recentMetrics = [
    {
      date: '2027-01-11',
      bedtimeMs: Date.parse('2027-01-12T01:00Z'),
      sleepNeed: {needMin: 450},
    },
    {
      date: '2027-01-12',
      bedtimeMs: Date.parse('2027-01-13T01:00Z'),
      sleepNeed: {needMin: 450},
    },
  ];
  expect(
    planBedtime(
      recentMetrics,
      {
        nowMs: Date.parse('2027-01-12T00:10Z'),
        utcOffsetMin: 0,
        deliveredDate: '2027-01-10',
      },
      formatter,
    ),
  ).toMatchObject({
    date: '2027-01-11',
    timeMs: Date.parse('2027-01-12T00:30Z'),
  });
});
