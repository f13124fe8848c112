import {
  buildHeartRates,
  buildWorkout,
  getTimeMs,
} from '../../../../test/fixtures/healthRecordBuilders';
import {summarizeRecords} from '../../../../test/scoreRecords';
import {MINUTE_MS, SECOND_MS} from '../../time/durations';

const START_MS = getTimeMs(0, 17);
const [workout] = buildWorkout(0).workouts;

function summarizeHeartRate(heartRateSamples, changes = {}) {
  return summarizeRecords({
    workouts: [{...workout, ...changes}],
    heartRateSamples,
  })[0].workouts[0].heartRate;
}

function listWorkoutIds(workouts) {
  return summarizeRecords({workouts})[0].workouts.map(({id}) => id);
}

test.each([
  [19, 1],
  [20, 2],
])('two 40-minute workouts %i minutes apart count as %i', (shiftMin, count) => {
  const shiftMs = shiftMin * MINUTE_MS;

  expect(
    listWorkoutIds([
      workout,
      {
        ...workout,
        id: 'copy',
        startMs: workout.startMs + shiftMs,
        endMs: workout.endMs + shiftMs,
      },
    ]),
  ).toHaveLength(count);
});

test('of two records of one workout, the one with a track stays', () => {
  const track = [{lat: 0, lon: 0, elevationM: null, timeMs: START_MS}];

  expect(
    listWorkoutIds([
      {...workout, distanceM: 5000},
      {...workout, id: 'with-track', track},
    ]),
  ).toEqual(['with-track']);
});

test('heart rate comes from the source with most samples', () => {
  const samples = [
    ...buildHeartRates(START_MS, 8, 5 * MINUTE_MS, 100),
    ...buildHeartRates(START_MS, 40, MINUTE_MS, 150, 'strap'),
  ];

  expect(summarizeHeartRate(samples)).toMatchObject({
    source: 'strap',
    averageBpm: 150,
  });
});

test('a pause adds no time', () => {
  const pauses = [
    {startMs: START_MS + 10 * MINUTE_MS, endMs: START_MS + 20 * MINUTE_MS},
  ];

  expect(
    summarizeHeartRate(buildHeartRates(START_MS, 40, MINUTE_MS, 150), {pauses})
      .durationsS,
  ).toEqual([1800]);
});

test('a sensor that drops out is not extended beyond five minutes', () => {
  expect(
    summarizeHeartRate(buildHeartRates(START_MS, 11, MINUTE_MS, 150))
      .durationsS,
  ).toEqual([900]);
});

test('a three-second spike is averaged over 30 seconds in the peak', () => {
  const samples = buildHeartRates(START_MS, 120, SECOND_MS, 140).map(
    (sample, index) =>
      index >= 60 && index < 63 ? {...sample, bpm: 240} : sample,
  );

  expect(summarizeHeartRate(samples).peakBpm).toBe(150);
});
