import {getDistanceM, getPathLengthM} from '../../common/geometry/distance';
import {decodePolyline} from '../../common/geometry/polyline';
import {MIN_LANDMARK_COUNT} from '../../common/schemas/routing';
import {createEmulatorClient} from '../../dev/createEmulatorClient';
import {FUNCTIONS_URL} from '../../dev/serverAddresses';
import {SYNTHETIC_REGION_CENTER} from '../../dev/syntheticRegion/center';
import {FakeConnectivity} from '../fakes/fakeSystem';

const client = createEmulatorClient(new FakeConnectivity());
const start = SYNTHETIC_REGION_CENTER;
const seaPosition = {lat: 30, lon: -40};
const loopRequest = {start, sport: 'run', targetDistanceM: 5_000};
const snapRequest = {
  from: start,
  to: {lat: start.lat + 0.004, lon: start.lon + 0.005},
  sport: 'run',
};

async function generateLoops(overrides = {}) {
  return (await client.invoke('generateLoops', {...loopRequest, ...overrides}))
    .candidates;
}

describe('a 5 km request (acceptance check 4)', () => {
  let candidates;

  beforeAll(async () => {
    candidates = await generateLoops();
  });

  test('gives loops of 4.5 to 5.5 km', () => {
    const lengthsM = candidates.map(({polyline}) =>
      getPathLengthM(decodePolyline(polyline)),
    );
    expect(Math.min(...lengthsM)).toBeGreaterThanOrEqual(4_500);
    expect(Math.max(...lengthsM)).toBeLessThanOrEqual(5_500);
  });

  test('gives loops that start and end at the user', () => {
    const ends = candidates
      .map(({polyline}) => decodePolyline(polyline))
      .flatMap(line => [line[0], line.at(-1)]);
    expect(ends).toEqual(Array(2 * candidates.length).fill(start));
  });

  test('gives at least 20 loops', () => {
    expect(candidates.length).toBeGreaterThanOrEqual(20);
  });

  test('gives turns with street names', () => {
    expect(candidates[0].maneuvers).toContainEqual(
      expect.objectContaining({streetName: expect.any(String)}),
    );
  });

  test('gives an elevation profile that ends where it starts', () => {
    const profileM = candidates[0].elevationProfileM;
    expect(profileM.at(-1)).toBe(profileM[0]);
  });

  test('gives the same answer again', async () => {
    expect(await generateLoops()).toEqual(candidates);
  });
});

test('a Sights loop passes three notable places', async () => {
  const [{pois}] = await generateLoops({options: {includeLandmarks: true}});
  expect(pois.filter(poi => poi.isNotable).length).toBeGreaterThanOrEqual(
    MIN_LANDMARK_COUNT,
  );
});

test('a sunset loop passes a viewpoint', async () => {
  const [{pois}] = await generateLoops({
    targetDistanceM: 8_000,
    options: {includeViewpoint: true},
  });
  expect(pois.map(poi => poi.category)).toContain('viewpoint');
});

test('a ride can follow cycleways', async () => {
  const candidates = await generateLoops({
    sport: 'ride',
    targetDistanceM: 20_000,
  });
  expect(
    Math.max(...candidates.map(loop => loop.cyclewayRatio)),
  ).toBeGreaterThanOrEqual(0.3);
});

test('snapSegment follows streets from one tap to the next', async () => {
  const line = decodePolyline(
    (await client.invoke('snapSegment', snapRequest)).polyline,
  );
  expect(line.length).toBeGreaterThan(2);
  expect(
    getDistanceM(line[0], snapRequest.from) +
      getDistanceM(line.at(-1), snapRequest.to),
  ).toBeLessThan(150);
});

test.each([
  ['generateLoops', {...loopRequest, start: seaPosition}],
  ['snapSegment', {...snapRequest, from: seaPosition, to: seaPosition}],
])('%s reports a position at sea as out of range', async (name, request) => {
  await expect(client.invoke(name, request)).rejects.toMatchObject({
    code: 'outOfRange',
  });
});

// The app's client refuses these before sending, so they are posted directly.
test.each([
  ['generateLoops', 'an unknown field', {...loopRequest, heartRate: 60}],
  [
    'generateLoops',
    'an unknown option',
    {...loopRequest, options: {restingHeartRate: 50}},
  ],
  ['generateLoops', 'NaN', {...loopRequest, targetDistanceM: NaN}],
  ['generateLoops', 'less than 1 km', {...loopRequest, targetDistanceM: 999}],
  [
    'generateLoops',
    'more than 100 km',
    {...loopRequest, targetDistanceM: 100_001},
  ],
  [
    'generateLoops',
    'a latitude beyond the pole',
    {...loopRequest, start: {lat: 91, lon: 0}},
  ],
  ['generateLoops', 'an unknown sport', {...loopRequest, sport: 'swim'}],
  ['snapSegment', 'an unknown field', {...snapRequest, heartRate: 60}],
  ['snapSegment', 'a missing end', {...snapRequest, to: null}],
  [
    'snapSegment',
    'ends that are too far apart',
    {...snapRequest, to: seaPosition},
  ],
])('%s refuses %s', async (name, _, data) => {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({data}),
  });
  expect(await response.json()).toMatchObject({
    error: {status: 'INVALID_ARGUMENT'},
  });
});
