import range from 'lodash/range';
import {
  buildNights,
  buildWorkout,
} from '../../../test/fixtures/healthRecordBuilders';
import {scoreLastDay, scoreRecords} from '../../../test/scoreRecords';
import {createZones, getZoneIndex} from './zones';

/** With the resting 50 of the nights, the edges are 140, 155, 170 and 185. */
const MAXIMUM = {maximumHeartRateBpm: 200};
const buildWorkouts = (days, options?) =>
  days.map(day => buildWorkout(day, options));

describe('zones', () => {
  test.each([
    [139, 0],
    [140, 1],
    [154, 1],
    [155, 2],
    [170, 3],
    [184, 3],
    [185, 4],
  ])('%i bpm has zone index %i', (bpm, zoneIndex) => {
    expect(getZoneIndex(bpm, createZones(200, 50, 'setting'))).toBe(zoneIndex);
  });

  test('are learning with nine workouts', () => {
    expect(
      scoreLastDay([buildNights(0, 10), ...buildWorkouts(range(9))]),
    ).toMatchObject({zones: null, effort: null, strainWorkoutCount: 9});
  });

  test('use the second-highest peak of the first ten workouts, also for the first', () => {
    const [firstDay] = scoreRecords([
      buildNights(0, 11),
      ...buildWorkouts(range(8)),
      buildWorkout(8, {bpm: 180}),
      buildWorkout(9, {bpm: 220}),
      buildWorkout(10, {bpm: 200}),
    ]);

    expect(firstDay.zones).toMatchObject({
      maximumBpm: 180,
      maximumOrigin: 'observed',
    });
  });

  test.each([
    [364, 190],
    [365, 140],
  ])(
    'on day %i after two high peaks have a maximum of %i',
    (day, maximumBpm) => {
      const records = [
        buildNights(0, 1),
        ...buildWorkouts([0, 1], {bpm: 190}),
        ...buildWorkouts(range(day - 9, day + 1)),
      ];

      expect(scoreLastDay(records).zones.maximumBpm).toBe(maximumBpm);
    },
  );
});

describe('effort', () => {
  test.each([
    [100, 40],
    [140, 80],
    [190, 200],
  ])('of 40 minutes at %i bpm is %i', (bpm, effort) => {
    expect(
      scoreLastDay([buildNights(0, 1), buildWorkout(0, {bpm})], MAXIMUM).effort,
    ).toBe(effort);
  });

  test('is not estimated for a workout without heart rate', () => {
    expect(
      scoreLastDay([buildNights(0, 1), buildWorkout(0, {bpm: null})], MAXIMUM),
    ).toMatchObject({effort: 0, strainWorkoutCount: 0});
  });
});

describe('strain', () => {
  test.each([
    [9, null],
    [10, 50],
  ])('after %i equal workouts is %s', (count, strain) => {
    expect(
      scoreLastDay(
        [buildNights(0, count), ...buildWorkouts(range(count))],
        MAXIMUM,
      ).strain,
    ).toBe(strain);
  });

  test('is 75 for twice the median effort', () => {
    expect(
      scoreLastDay(
        [
          buildNights(0, 1),
          ...buildWorkouts(range(10)),
          buildWorkout(10, {durationMin: 80}),
        ],
        MAXIMUM,
      ).strain,
    ).toBe(75);
  });

  test('reaches back beyond 60 days for ten workouts', () => {
    expect(
      scoreLastDay(
        [buildNights(0, 1), ...buildWorkouts(range(0, 330, 30))],
        MAXIMUM,
      ),
    ).toMatchObject({strain: 50, strainWorkoutCount: 10});
  });
});

test('rolling effort sums the seven days before today', () => {
  const day = scoreLastDay(
    [
      buildNights(0, 1),
      ...buildWorkouts(range(20)),
      buildWorkout(20, {durationMin: 200}),
    ],
    MAXIMUM,
  );

  expect(day.rollingEffort).toMatchObject({
    value: 560,
    baseline: {mean: 560, standardDeviation: 56},
  });
});

describe('prescribed workout', () => {
  const walks = buildWorkouts(range(0, 10), {sport: 'walk', bpm: 100});

  test('takes the sport with most effort, and its median duration', () => {
    const rides = buildWorkouts(range(10, 20), {
      sport: 'ride',
      durationMin: 60,
      bpm: 100,
    });

    expect(
      scoreLastDay([buildNights(0, 30), ...walks, ...rides], MAXIMUM)
        .prescribedWorkout,
    ).toEqual({sport: 'ride', durationMin: 60, zone: 2});
  });

  test('needs ten workouts of that sport', () => {
    const rides = buildWorkouts(range(10, 19), {sport: 'ride'});

    expect(
      scoreLastDay([buildNights(0, 30), ...walks, ...rides], MAXIMUM)
        .prescribedWorkout,
    ).toBeNull();
  });
});
