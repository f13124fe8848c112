import {
  createHeartRatePoints,
  createStraightTrack,
  createWorkoutRecord,
  createWorkoutSummary,
} from '../../../test/fixtures/workoutRecords';
import {i18n} from '../../i18n';
import {createFormatter} from '../../lib/format/createFormatter';
import {analyzeWorkout} from '../../lib/workouts/analyzeWorkout';
import {measureWorkout} from '../../lib/workouts/measureWorkout';
import {findPersonalBests} from '../../lib/workouts/personalBests';
import {createWorkoutFormatter} from '../workouts/workoutFormatter';
import {createRecapScript} from './createRecapScript';

const hillyRun = createWorkoutRecord({
  track: createStraightTrack([{durationS: 1000, speedMps: 3, gradient: 0.02}]),
});
const heartRateSummary = {
  averageBpm: 150,
  effort: 60,
  zoneDurationsS: [0, 0, 1200, 0, 0],
};

function createScript(record, summaryOverrides = {}, baselineStatus = 'ready') {
  const summary = createWorkoutSummary({
    ...measureWorkout(record),
    sport: record.sport,
    ...summaryOverrides,
  });
  const heartRatePoints = summary.averageBpm
    ? createHeartRatePoints(1000, () => 150)
    : [];
  const workout = {
    record,
    summary,
    zones: null,
    effortBaseline: {mean: 50, status: baselineStatus},
    analysis: analyzeWorkout({record, heartRatePoints}, 1000),
    bests: findPersonalBests([summary]),
  };
  const formatter = createWorkoutFormatter(
    createFormatter({unitSystem: 'metric', uses24HourClock: true}),
    i18n.getFixedT(null, 'workouts'),
  );
  return createRecapScript(
    {workout, formatter, t: i18n.getFixedT(null, 'recap')},
    true,
  );
}

function getEffortCaption(baselineStatus) {
  return createScript(hillyRun, heartRateSummary, baselineStatus).panels.find(
    panel => panel.type === 'effort',
  ).caption;
}

test('a run shows splits, climb, effort and bests, in that order', () => {
  expect(
    createScript(hillyRun, heartRateSummary).panels.map(panel => panel.type),
  ).toEqual(['splits', 'elevation', 'effort', 'bests']);
});

test('effort is compared with a ready baseline', () => {
  expect(getEffortCaption('ready')).toBe('20% more than your usual run');
});

test('effort is not compared with a baseline that is learning', () => {
  expect(getEffortCaption('learning')).toBe('Time in each heart-rate zone');
});

test('the counters end on the totals of the closing card', () => {
  const {counterSteps, statistics} = createScript(hillyRun);

  expect(counterSteps.at(-1)).toEqual(statistics.slice(0, 2));
});

test('a workout without GPS or heart rate has a dial and its duration', () => {
  expect(createScript(createWorkoutRecord({sport: 'other'}))).toMatchObject({
    figure: {type: 'dial'},
    panels: [],
    statistics: [{quantity: [{value: '30:00'}]}],
  });
});
