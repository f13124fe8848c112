import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import {
  createHeartRatePoints,
  createStraightTrack,
  createWorkoutRecord,
  toTimeMs,
} from '../../../test/fixtures/workoutRecords';
import {analyzeWorkout} from './analyzeWorkout';
import {measureWorkout} from './measureWorkout';
import {findFastestSegmentIndex} from './segments';
import {PROFILE_SAMPLE_COUNT} from './workoutProfile';

const track = createStraightTrack([
  {durationS: 250, speedMps: 4},
  {durationS: 400, speedMps: 2.5, gradient: 0.04},
  {durationS: 100, speedMps: 5},
]);

function analyze(overrides, heartRatePoints = [], distanceUnitM = 1000) {
  return analyzeWorkout(
    {record: createWorkoutRecord(overrides), heartRatePoints},
    distanceUnitM,
  );
}

function listRounded(segments, key) {
  return segments.map(segment => Math.round(segment[key]));
}

describe('splits', () => {
  it('times each kilometre and the remainder', () => {
    expect(listRounded(analyze({track}).splits, 'durationS')).toEqual([
      250, 400, 100,
    ]);
  });

  it('follows the distance unit', () => {
    expect(
      listRounded(analyze({track}, [], 1609.344).splits, 'distanceM'),
    ).toEqual([1609, 891]);
  });

  it('uses 5 km on a long ride', () => {
    const rideTrack = createStraightTrack([{durationS: 2000, speedMps: 8}]);
    expect(
      listRounded(
        analyze({sport: 'ride', track: rideTrack}).splits,
        'distanceM',
      ),
    ).toEqual([5000, 5000, 5000, 1000]);
  });

  it('leaves a pause out of its split', () => {
    const pausedTrack = createStraightTrack([
      {durationS: 100, speedMps: 4},
      {durationS: 15, speedMps: 0},
      {durationS: 150, speedMps: 4},
    ]);
    const pauses = [{startMs: toTimeMs(100), endMs: toTimeMs(115)}];
    expect(
      listRounded(analyze({track: pausedTrack, pauses}).splits, 'durationS'),
    ).toEqual([250]);
  });

  it('averages heart rate within each split', () => {
    const points = createHeartRatePoints(750, elapsedS =>
      elapsedS <= 250 ? 140 : 160,
    );
    expect(listRounded(analyze({track}, points).splits, 'averageBpm')).toEqual([
      140, 160, 160,
    ]);
  });

  it('reports the elevation change of each split', () => {
    expect(analyze({track}).splits[1].elevationChangeM).toBeCloseTo(39, 0);
  });

  it('does not rank the remainder as the fastest split', () => {
    expect(findFastestSegmentIndex(analyze({track}).splits, 1000)).toBe(0);
  });

  it('sum to the distance of any run', () => {
    const legs = fc.array(
      fc.record({
        durationS: fc.integer({min: 60, max: 400}),
        speedMps: fc.double({min: 1, max: 6, noNaN: true}),
      }),
      {minLength: 1, maxLength: 6},
    );
    fc.assert(
      fc.property(legs, trackLegs => {
        const record = createWorkoutRecord({
          track: createStraightTrack(trackLegs),
        });
        expect(sumBy(analyze(record).splits, 'distanceM')).toBeCloseTo(
          measureWorkout(record).distanceM,
        );
      }),
      {seed: 1, numRuns: 50},
    );
  });
});

describe('laps', () => {
  it('measures marked laps along the track, with a final lap', () => {
    const lapTimesMs = [toTimeMs(100), toTimeMs(250)];
    expect(listRounded(analyze({track, lapTimesMs}).laps, 'distanceM')).toEqual(
      [400, 600, 1500],
    );
  });

  it('has no distance without a track', () => {
    expect(
      analyze({lapTimesMs: [toTimeMs(600)]}).laps.map(lap => lap.distanceM),
    ).toEqual([null, null]);
  });

  it('omits a single lap that spans the workout', () => {
    expect(analyze({track, lapTimesMs: [toTimeMs(750)]}).laps).toEqual([]);
  });

  it('counts only completed lengths in a pool', () => {
    const {laps} = analyze({
      sport: 'swim',
      poolLengthM: 22.86,
      lapTimesMs: [toTimeMs(30), toTimeMs(62)],
    });
    expect(laps).toMatchObject([
      {distanceM: 22.86, durationS: 30},
      {distanceM: 22.86, durationS: 32},
    ]);
  });
});

describe('profile', () => {
  it('has a fixed sample count for a six-hour workout', () => {
    const longTrack = createStraightTrack([{durationS: 21_600, speedMps: 3}]);
    expect(analyze({track: longTrack}).profile.samples).toHaveLength(
      PROFILE_SAMPLE_COUNT,
    );
  });

  it('runs over time without a track', () => {
    const {axis, samples} = analyze(
      {},
      createHeartRatePoints(1800, () => 150),
    ).profile;
    expect([axis, samples.at(-1)]).toMatchObject(['time', {x: 1800, bpm: 150}]);
  });

  it('leaves a gap where heart rate is missing', () => {
    const points = createHeartRatePoints(1800, () => 150).filter(
      (_, index) => index < 600 || index > 1200,
    );
    expect(analyze({}, points).profile.samples[100].bpm).toBeNull();
  });

  it('joins samples that are a minute apart', () => {
    const points = createHeartRatePoints(1800, () => 150).filter(
      (_, index) => index % 60 === 0,
    );
    expect(
      analyze({}, points).profile.samples.every(sample => sample.bpm === 150),
    ).toBe(true);
  });
});
