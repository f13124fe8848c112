import fc from 'fast-check';
import {
  getSegmentLengths,
  getSharedRatio,
  measureLoop,
} from '../../../bench/loops/measureLoop';
import {getDistanceM, getPathLengthM} from '../../../common/geometry/distance';
import {decodePolyline} from '../../../common/geometry/polyline';
import {
  generateLoopsRequestSchema,
  generateLoopsResultSchema,
} from '../../../common/schemas/routing';
import {SYNTHETIC_REGION_CENTER} from '../../../dev/syntheticRegion/center';
import {createSyntheticElements} from '../../../dev/syntheticRegion/createSyntheticElements';
import {offsetPosition} from '../../../test/fixtures/asciiMap';
import {setUpTemporaryDirectories} from '../../../test/fixtures/mapRegions';
import {buildRegion} from '../mapBuilder/buildRegion';
import {ROUTING_BUILD_STEPS} from '../../../test/fixtures/routingBuildSteps';
import {createOsmData} from '../mapBuilder/osm/osmCollector';
import {openMapStore} from '../mapStore/mapStore';
import {generateLoops} from './generateLoops';

const outputDirectory = setUpTemporaryDirectories()();
const offsetM = fc.integer({min: -1_200, max: 1_200});
const requestArbitrary = fc.record({
  start: fc
    .tuple(offsetM, offsetM)
    .map(offsetsM => offsetPosition(SYNTHETIC_REGION_CENTER, ...offsetsM)),
  sport: fc.constantFrom('run', 'walk', 'ride'),
  targetDistanceM: fc.integer({min: 2_000, max: 15_000}),
  options: fc.record({
    includeLandmarks: fc.boolean(),
    includeViewpoint: fc.boolean(),
  }),
});
let store;
let answers;

beforeAll(() => {
  buildRegion({
    name: 'synthetic',
    outputDirectory,
    osm: createOsmData(createSyntheticElements()),
    steps: ROUTING_BUILD_STEPS,
  });
  store = openMapStore(outputDirectory);
  answers = fc.sample(requestArbitrary, {seed: 1, numRuns: 8}).map(sample => {
    const request = generateLoopsRequestSchema.parse(sample);
    const {candidates} = generateLoopsResultSchema.parse(
      generateLoops(store, request),
    );
    return {
      request,
      candidates,
      lines: candidates.map(candidate => decodePolyline(candidate.polyline)),
    };
  });
}, 120_000);

test('every loop is within 10% of the target', () => {
  const errorRatios = answers.flatMap(({request, lines}) =>
    lines.map(line =>
      Math.abs(getPathLengthM(line) / request.targetDistanceM - 1),
    ),
  );
  expect(Math.max(...errorRatios)).toBeLessThanOrEqual(0.1);
});

test('the stated distance is the length of the line', () => {
  const differencesM = answers.flatMap(({candidates, lines}) =>
    lines.map((line, index) =>
      Math.abs(getPathLengthM(line) - candidates[index].distanceM),
    ),
  );
  expect(Math.max(...differencesM)).toBeLessThan(0.5);
});

test('every loop starts and ends at the requested position', () => {
  const gapsM = answers.flatMap(({request, lines}) =>
    lines.flatMap(line =>
      [line[0], line.at(-1)].map(end => getDistanceM(end, request.start)),
    ),
  );
  expect(Math.max(...gapsM)).toBeLessThan(0.2);
});

test('no two candidates share more than 70% of their length', () => {
  const sharedRatios = answers
    .map(({lines}) => lines.map(getSegmentLengths))
    .flatMap(segments =>
      segments.flatMap(own =>
        segments
          .filter(other => other !== own)
          .map(other => getSharedRatio(own, other)),
      ),
    );
  expect(Math.max(...sharedRatios)).toBeLessThanOrEqual(0.7);
});

test('maneuvers and points of interest are in route order', () => {
  for (const {maneuvers, pois} of answers.flatMap(
    answer => answer.candidates,
  )) {
    for (const distancesM of [maneuvers, pois].map(items =>
      items.map(item => item.distanceFromStartM),
    )) {
      expect(distancesM).toEqual(
        distancesM.toSorted((first, second) => first - second),
      );
    }
  }
});

test('an answer does not depend on what is cached', () => {
  const {request, candidates} = answers.at(-1);
  expect(
    generateLoops(openMapStore(outputDirectory, 1), request).candidates,
  ).toEqual(candidates);
});

describe('10 km runs from the centre', () => {
  const generateRuns = () =>
    generateLoops(store, {
      start: SYNTHETIC_REGION_CENTER,
      sport: 'run',
      targetDistanceM: 10_000,
    }).candidates;

  test('are 20 or more true circuits', () => {
    const circuits = generateRuns().filter(
      ({polyline}) =>
        measureLoop(decodePolyline(polyline), 10_000).isTrueCircuit,
    );
    expect(circuits.length).toBeGreaterThanOrEqual(20);
  });

  test('include an off-road loop', () => {
    expect(
      Math.max(...generateRuns().map(loop => loop.offRoadRatio)),
    ).toBeGreaterThanOrEqual(0.3);
  });

  test('spread over all four quadrants', () => {
    const quadrants = generateRuns().map(({polyline}) => {
      const line = decodePolyline(polyline);
      const {lat, lon} = line[line.length >> 1];
      return `${lat > SYNTHETIC_REGION_CENTER.lat},${lon > SYNTHETIC_REGION_CENTER.lon}`;
    });
    expect(new Set(quadrants).size).toBe(4);
  });
});
