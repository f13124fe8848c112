import {fillMissingElevationsM, getElevationGainM} from './elevation';

function measureGainM(lengthM, stepM, getElevationM) {
  const distancesM = Array.from(
    {length: lengthM / stepM + 1},
    (_, index) => index * stepM,
  );
  return getElevationGainM(distancesM, distancesM.map(getElevationM));
}

const getHillElevationM = distanceM =>
  40 * (1 - Math.cos((distanceM / 2000) * 2 * Math.PI));

describe('getElevationGainM', () => {
  it('is exact on a constant slope', () => {
    expect(measureGainM(1000, 10, distanceM => distanceM * 0.05)).toBeCloseTo(
      50,
    );
  });

  it('is zero on a descent', () => {
    expect(measureGainM(1000, 10, distanceM => -distanceM * 0.05)).toBe(0);
  });

  it('ignores altimeter noise on flat ground', () => {
    expect(
      measureGainM(5000, 4, distanceM => 100 + 2 * Math.sin(distanceM)),
    ).toBe(0);
  });

  it.each([2, 20, 50])('sums repeated hills sampled every %d m', stepM => {
    expect(
      Math.abs(measureGainM(6000, stepM, getHillElevationM) - 240),
    ).toBeLessThan(3);
  });

  it('ignores drift while the position does not change', () => {
    expect(
      getElevationGainM([0, 500, 500, 500, 1000], [10, 10, 40, 10, 10]),
    ).toBe(0);
  });

  it('is null with fewer than two known elevations', () => {
    expect(getElevationGainM([0, 10, 20], [null, 5, null])).toBeNull();
  });
});

describe('fillMissingElevationsM', () => {
  it('interpolates inner gaps and extends both ends', () => {
    expect([
      ...fillMissingElevationsM([0, 10, 20, 50, 60], [null, 4, null, 8, null]),
    ]).toEqual([4, 4, 5, 8, 8]);
  });
});
