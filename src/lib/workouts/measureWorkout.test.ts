import {getBounds} from '../../../common/geometry/bounds';
import {decodePolyline} from '../../../common/geometry/polyline';
import {
  createStraightTrack,
  createWorkoutRecord,
  shiftTrack,
  toTimeMs,
} from '../../../test/fixtures/workoutRecords';
import {measureWorkout} from './measureWorkout';

const steadyTrack = createStraightTrack([{durationS: 2000, speedMps: 3}]);

function measure(overrides) {
  return measureWorkout(createWorkoutRecord(overrides));
}

function getBestS(measurements, distanceM) {
  return measurements.bestEfforts.find(effort => effort.distanceM === distanceM)
    ?.durationS;
}

describe('distance', () => {
  it('comes from the track when the device recorded none', () => {
    expect(measure({track: steadyTrack}).distanceM).toBeCloseTo(6000);
  });

  it("prefers the device's value", () => {
    expect(measure({track: steadyTrack, distanceM: 6100}).distanceM).toBe(6100);
  });

  it("rejects a device's value that includes a GPS jump", () => {
    const track = shiftTrack(steadyTrack, 500, 501, 250);
    expect(measure({track, distanceM: 6495}).distanceM).toBeCloseTo(6000);
  });

  it('leaves out ground covered during a pause', () => {
    const pauses = [{startMs: toTimeMs(100), endMs: toTimeMs(200)}];
    expect(measure({track: steadyTrack, pauses}).distanceM).toBeCloseTo(5700);
  });

  it('leaves out a drive before the watch was stopped', () => {
    const track = createStraightTrack([
      {durationS: 1000, speedMps: 3},
      {durationS: 300, speedMps: 20},
    ]);
    expect(measure({track}).distanceM).toBeCloseTo(3000, -1);
  });

  it('accepts points that are out of order or repeated', () => {
    const track = [...steadyTrack.slice(1000), ...steadyTrack];
    expect(measure({track}).distanceM).toBeCloseTo(6000);
  });

  it('skips points without a fix', () => {
    const track = steadyTrack.map((point, index) =>
      index % 100 === 50 ? {...point, lat: 0, lon: 0} : point,
    );
    expect(measure({track}).distanceM).toBeCloseTo(6000);
  });
});

describe('moving time', () => {
  it('subtracts overlapping pauses once', () => {
    const pauses = [
      {startMs: toTimeMs(150), endMs: toTimeMs(300)},
      {startMs: toTimeMs(100), endMs: toTimeMs(200)},
    ];
    expect(measure({pauses}).movingDurationS).toBe(1600);
  });

  it('clips a pause that outlasts the workout', () => {
    const pauses = [{startMs: toTimeMs(1700), endMs: toTimeMs(5000)}];
    expect(measure({pauses}).movingDurationS).toBe(1700);
  });

  it('subtracts a stop that the device did not mark', () => {
    const track = createStraightTrack([
      {durationS: 300, speedMps: 3},
      {durationS: 90, speedMps: 0},
      {durationS: 300, speedMps: 3},
    ]);
    expect(
      Math.abs(measure({track}).movingDurationS - 600),
    ).toBeLessThanOrEqual(2);
  });

  it('keeps a slow uphill walk', () => {
    const track = createStraightTrack([{durationS: 1200, speedMps: 0.4}]);
    expect(measure({sport: 'walk', track}).movingDurationS).toBe(1200);
  });

  it('keeps a treadmill run whose track stands still', () => {
    const track = createStraightTrack([
      {durationS: 60, speedMps: 1.5},
      {durationS: 1740, speedMps: 0},
    ]);
    expect(measure({track, distanceM: 5000}).movingDurationS).toBe(1800);
  });
});

describe('best efforts', () => {
  it('finds the fastest kilometre between split marks', () => {
    const track = createStraightTrack([
      {durationS: 500, speedMps: 3},
      {durationS: 200, speedMps: 5},
      {durationS: 500, speedMps: 3},
    ]);
    expect(getBestS(measure({track}), 1000)).toBe(200);
  });

  it('lists only the distances that the workout contains', () => {
    expect(
      measure({track: steadyTrack}).bestEfforts.map(effort => effort.distanceM),
    ).toEqual([1000, 1609.344, 5000]);
  });

  it('finds 5 km in a run that the device measured as exactly 5 km', () => {
    const track = createStraightTrack([{durationS: 1500, speedMps: 3.3}]);
    expect(getBestS(measure({track, distanceM: 5000}), 5000)).toBe(1500);
  });

  it('counts a pause inside the effort', () => {
    const track = createStraightTrack([
      {durationS: 125, speedMps: 4},
      {durationS: 60, speedMps: 0},
      {durationS: 126, speedMps: 4},
    ]);
    const pauses = [{startMs: toTimeMs(125), endMs: toTimeMs(185)}];
    expect(getBestS(measure({track, pauses}), 1000)).toBeGreaterThanOrEqual(
      310,
    );
  });

  it.each([
    ['a single spike', shiftTrack(steadyTrack, 500, 501, 300)],
    ['an excursion', shiftTrack(steadyTrack, 500, 515, 80)],
    ['a permanent shift', shiftTrack(steadyTrack, 500, Infinity, 400)],
    ['a wrong first fix', shiftTrack(steadyTrack, 0, 3, 900)],
    [
      'a spike between sparse fixes',
      shiftTrack(steadyTrack, 500, 501, 70).filter(
        (_, index) => index % 10 === 0,
      ),
    ],
  ])('is not improved by %s', (_, track) => {
    expect(getBestS(measure({track}), 1000)).toBeCloseTo(333.3, 0);
  });

  it('rejects a time that no runner has achieved', () => {
    const track = createStraightTrack([{durationS: 700, speedMps: 8.5}]);
    expect(measure({track}).bestEfforts).toEqual([]);
  });
});

describe('overview', () => {
  it('omits the points of an excursion', () => {
    const {overviewPolyline} = measure({
      track: shiftTrack(steadyTrack, 500, 510, 200),
    });
    expect(getBounds(decodePolyline(overviewPolyline)).east).toBe(10);
  });

  it('has no track values for a workout without GPS', () => {
    expect(measure({distanceM: 5000})).toEqual({
      distanceM: 5000,
      movingDurationS: 1800,
      elevationGainM: null,
      overviewPolyline: null,
      bestEfforts: [],
    });
  });
});
