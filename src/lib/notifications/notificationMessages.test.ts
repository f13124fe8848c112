import {createFormatter} from '../format/createFormatter';
import {
  createRecommendationNotification,
  createWorkoutNotification,
  getNotificationPreview,
} from './notificationMessages';

const metric = createFormatter({unitSystem: 'metric', uses24HourClock: true});
const imperial = createFormatter({
  unitSystem: 'imperial',
  uses24HourClock: false,
});
const run = {
  id: 'run',
  sport: 'run',
  distanceM: 5_000,
  movingDurationS: 1_500,
} as const;

const toPlainText = ({title, body}) =>
  `${title} | ${body}`.replaceAll('\u00A0', ' ');

test.each([
  [
    'trainingRecommendation',
    'Hard: a good day to push | Recovery 72 after 7 h 21 min of sleep.',
  ],
  [
    'bedtime',
    'Time to wind down | Be in bed by 22:40 to get your 7 h 35 min of sleep.',
  ],
  ['workout', 'Your run is in | 6.2 km in 31:52, at 5:08 /km.'],
] as const)('previews %s', (type, expectedText) => {
  expect(toPlainText(getNotificationPreview(type, metric))).toBe(expectedText);
});

test('previews follow the user’s units and clock', () => {
  expect(toPlainText(getNotificationPreview('workout', imperial))).toContain(
    '3.9 mi',
  );
  expect(toPlainText(getNotificationPreview('bedtime', imperial))).toContain(
    '10:40 pm',
  );
});

test('Rest without a recovery score names only the sleep', () => {
  expect(
    toPlainText(
      createRecommendationNotification({
        trainingRecommendation: 'rest',
        recovery: null,
        asleepMin: 250,
      }),
    ),
  ).toBe(
    'Rest: take today off | You slept 4 h 10 min, well short of what you need.',
  );
});

test.each([
  [['5km'], 'Personal best: 5 km'],
  [['distance'], 'Personal best: your longest yet'],
  [['1km', '5km'], '2 personal bests'],
] as const)('titles the personal bests %j', (categories, expectedTitle) => {
  expect(
    createWorkoutNotification(run, categories, metric).title.replace(
      '\u00A0',
      ' ',
    ),
  ).toBe(expectedTitle);
});

test('a workout without distance states its duration', () => {
  expect(
    toPlainText(
      createWorkoutNotification(
        {...run, sport: 'other', distanceM: null},
        [],
        metric,
      ),
    ),
  ).toBe('Your workout is in | 25 min. See how it compares with your usual.');
});
