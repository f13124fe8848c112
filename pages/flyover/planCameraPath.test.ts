import fc from 'fast-check';
import times from 'lodash/times';
import {wrapAngleDeg} from '../../common/geometry/bearing';
import {getTrackRatio} from '../../src/lib/flyover/timeline';
import {
  KEYFRAMES_PER_SECOND,
  MAX_TURN_RATE_DEG_PER_S,
  MIN_CLEARANCE_M,
  planCameraPath,
} from './planCameraPath';
import {getSeparation, getVectorAt, mixVectors} from './space';

const DISTANCE_M = 8000;
const sampleFlatGround = () => 0;
const createMountains = (heightM, wavelengthM, phase) => (x, y) =>
  heightM * Math.sin(x / wavelengthM + phase) * Math.cos(y / wavelengthM);

const getZigzagM = (distanceM, legM) =>
  legM - Math.abs((distanceM % (2 * legM)) - legM);
const COURSES = {
  hairpins: distanceM => [getZigzagM(distanceM, 300), distanceM / 8],
  'an out-and-back': distanceM => [getZigzagM(distanceM, DISTANCE_M / 2), 0],
  'laps of a track': distanceM => [
    64 * Math.cos(distanceM / 64),
    64 * Math.sin(distanceM / 64),
  ],
};

function planFlight(getPoint, sampleGround) {
  const route = times(1001, index => getPoint((index * DISTANCE_M) / 1000)).map(
    ([x, y]) => ({x, y, z: sampleGround(x, y)}),
  );
  const {eyes, targets} = planCameraPath({
    route,
    distanceM: DISTANCE_M,
    metersPerUnit: 1,
    aspectRatio: 0.46,
    sampleGround,
  });
  return eyes.map((eye, index) => ({
    eye,
    target: targets[index],
    runner: getVectorAt(
      route,
      getTrackRatio(index / KEYFRAMES_PER_SECOND, DISTANCE_M),
    ),
  }));
}

function assertOverMountains(isSatisfied) {
  const mountainsArbitrary = fc.tuple(
    fc.integer({min: 0, max: 900}),
    fc.integer({min: 300, max: 1500}),
    fc.integer({min: 0, max: 6}),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(COURSES)),
      mountainsArbitrary,
      (getPoint, mountains) => {
        const sampleGround = createMountains(...mountains);
        return planFlight(getPoint, sampleGround).every(keyframe =>
          isSatisfied(keyframe, sampleGround),
        );
      },
    ),
    {seed: 1, numRuns: 15},
  );
}

test('the camera never enters a hill', () => {
  assertOverMountains(
    ({eye}, sampleGround) =>
      eye.z - sampleGround(eye.x, eye.y) > MIN_CLEARANCE_M - 1,
  );
});

test('no ridge stands midway between the camera and the runner', () => {
  assertOverMountains(({eye, runner}, sampleGround) =>
    [0.33, 0.52, 0.77]
      .map(ratio => mixVectors(runner, eye, ratio))
      .every(({x, y, z}) => z > sampleGround(x, y)),
  );
});

test.each(Object.entries(COURSES))(
  'the view turns gently through %s',
  (_, getPoint) => {
    const bearingsDeg = planFlight(getPoint, sampleFlatGround).map(
      ({eye, target}) =>
        (Math.atan2(target.x - eye.x, eye.y - target.y) * 180) / Math.PI,
    );
    const stepsDeg = bearingsDeg
      .slice(1)
      .map((bearingDeg, index) =>
        Math.abs(wrapAngleDeg(bearingDeg - bearingsDeg[index])),
      );
    expect(Math.max(...stepsDeg) * KEYFRAMES_PER_SECOND).toBeLessThan(
      MAX_TURN_RATE_DEG_PER_S + 0.1,
    );
  },
);

test.each(Object.entries(COURSES))(
  'the runner stays within a portrait view through %s',
  (_, getPoint) => {
    const offsetRatios = planFlight(getPoint, sampleFlatGround).map(
      ({eye, target, runner}) =>
        getSeparation(target, runner) / getSeparation(target, eye),
    );
    expect(Math.max(...offsetRatios)).toBeLessThan(0.25);
  },
);

test('the camera trails a runner who heads east', () => {
  const keyframes = planFlight(distanceM => [distanceM, 0], sampleFlatGround);
  const {eye, runner} = keyframes[keyframes.length >> 1];
  expect([eye.x < runner.x - 500, Math.round(Math.abs(eye.y))]).toEqual([
    true,
    0,
  ]);
});
