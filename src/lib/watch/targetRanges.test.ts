import {DEFAULT_WATCH_SETTINGS} from '../../models/watchSettings';
import {createFormatter} from '../format/createFormatter';
import {getPrescribedRange, listTargetRanges} from './targetRanges';

const formatter = createFormatter({
  unitSystem: 'metric',
  uses24HourClock: true,
});
const createMetrics = (trainingRecommendation, zone) => ({
  date: '2027-01-12',
  trainingRecommendation,
  prescribedWorkout: {sport: 'run', durationMin: 40, zone},
  zones: {restingBpm: 50, edgesBpm: [130, 144, 158, 171], maximumBpm: 185},
});

test('prescribed intervals alert only above their zone', () => {
  expect(getPrescribedRange(formatter, createMetrics('hard', 4))).toMatchObject(
    {min: 158, max: 170, isBelowAlertEnabled: false},
  );
});

test('a prescribed steady workout alerts below its zone too', () => {
  expect(getPrescribedRange(formatter, createMetrics('easy', 2))).toMatchObject(
    {min: 130, max: 143, isBelowAlertEnabled: true},
  );
});

test('a custom range alerts below its bounds on a Hard day', () => {
  const {targetRanges} = DEFAULT_WATCH_SETTINGS;
  const settings = {
    ...DEFAULT_WATCH_SETTINGS,
    targetRanges: {
      ...targetRanges,
      run: {...targetRanges.run, type: 'heartRate'},
    },
  };

  expect(
    listTargetRanges(formatter, settings, createMetrics('hard', 4)),
  ).toMatchObject([{isBelowAlertEnabled: true}]);
});
