import {describeExplanation} from './describeExplanation';

const HRV = {input: 'hrv', requiredValue: 58, actualValue: 52};
const SLEEP = {input: 'asleepMin', requiredValue: 320, actualValue: 245};

test.each([
  ['easy', 'hard', [HRV], 'Hard needed a night HRV of 58 ms; you had 52.'],
  [
    'hard',
    'easy',
    [{...HRV, actualValue: 66}],
    'It would have been Easy with a night HRV of 58 ms; you had 66.',
  ],
  [
    'rest',
    'easy',
    [HRV, SLEEP],
    'Easy needed a night HRV of 58 ms and 5 h 20 min of sleep; you had 52 and 4 h 5 min.',
  ],
  [
    'rest',
    null,
    [SLEEP],
    'Training needed 5 h 20 min of sleep; you had 4 h 5 min.',
  ],
])(
  '%s with the alternative %s',
  (recommendation, alternative, requirements, expected) => {
    expect(
      describeExplanation({
        recommendation,
        alternative,
        requirements,
      }).replaceAll('\u00A0', ' '),
    ).toBe(expected);
  },
);
