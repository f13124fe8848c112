import {findPrescriptionBlocker} from './prescriptionBlocker';

const createUnscoredDay = recoveryStatus => ({
  recoveryStatus,
  trainingRecommendation: null,
  prescribedWorkout: null,
});
const REST_DAY = {
  ...createUnscoredDay('ready'),
  trainingRecommendation: 'rest',
};
const UNPRESCRIBED_DAY = {...REST_DAY, trainingRecommendation: 'easy'};
const PRESCRIBED_DAY = {
  ...UNPRESCRIBED_DAY,
  prescribedWorkout: {sport: 'run', durationMin: 40, zone: 2},
};

test.each(['noHrv', 'noSleepTracker', 'learning'])(
  'reports the recovery status %s',
  status => {
    expect(
      findPrescriptionBlocker([PRESCRIBED_DAY, createUnscoredDay(status)]),
    ).toBe(status);
  },
);

test('reports an empty history', () => {
  expect(findPrescriptionBlocker([])).toBe('noData');
});

test('reports a training day without a prescription', () => {
  expect(findPrescriptionBlocker([UNPRESCRIBED_DAY, REST_DAY])).toBe(
    'fewWorkouts',
  );
});

test.each([
  ['a rest day', REST_DAY],
  ['a missed night', createUnscoredDay('noDataLastNight')],
])('%s is no blocker', (_, today) => {
  expect(findPrescriptionBlocker([PRESCRIBED_DAY, today])).toBeNull();
});
