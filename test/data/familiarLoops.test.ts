import CheapRuler from 'cheap-ruler';
import range from 'lodash/range';
import Papa from 'papaparse';
import {readFileSync} from 'node:fs';
import {decodePolyline} from '../../common/geometry/polyline';
import {buildRegion} from '../../functions/src/mapBuilder/buildRegion';
import {readOsmFile} from '../../functions/src/mapBuilder/osm/readOsmFile';
import {openMapStore} from '../../functions/src/mapStore/mapStore';
import {generateLoops} from '../../functions/src/routing/generateLoops';
import {chooseLoopCards} from '../../src/lib/loops/chooseLoopCards';
import {listLoopLabels} from '../../src/lib/loops/loopLabels';
import {measureCandidates} from '../../src/lib/loops/measureCandidates';
import {decodePastTrack} from '../../src/lib/loops/pastTracks';
import {measureWorkout} from '../../src/lib/workouts/measureWorkout';
import {
  createWorkoutRecord,
  createWorkoutSummary,
  WORKOUT_START_MS,
} from '../fixtures/workoutRecords';
import {setUpTemporaryDirectories} from '../fixtures/mapRegions';
import {addGpsError, simulateFixes} from '../simulateFixes';
import {getDataPath} from './dataDirectory';

const START_COUNT = 30;
const PAST_RUN_COUNT = 30;
/** The runs repeat a few routes, which covers less ground than 30 different ones would. */
const PAST_ROUTE_COUNT = 6;
/** None is within 10% of 5 km, so no past run is itself an answer. */
const PAST_DISTANCES_M = [3500, 6500, 8000, 10_000];

const createDirectory = setUpTemporaryDirectories();
let results;

/** A recording of `path` with GPS error, stored and decoded as the app does. */
function recordRun(path, seed) {
  const fixes = addGpsError(simulateFixes(decodePolyline(path.polyline)), {
    biasM: 5,
    noiseM: 1,
    seed,
  });
  const track = fixes.map(({lat, lon, timeMs}) => ({
    lat,
    lon,
    elevationM: null,
    timeMs: WORKOUT_START_MS + timeMs,
  }));
  return decodePastTrack(
    createWorkoutSummary(measureWorkout(createWorkoutRecord({track}))),
  );
}

function createHistory(store, start) {
  const candidateLists = PAST_DISTANCES_M.map(
    targetDistanceM =>
      generateLoops(store, {start, sport: 'run', targetDistanceM}).candidates,
  );
  return range(PAST_RUN_COUNT).map(runIndex => {
    const routeIndex = runIndex % PAST_ROUTE_COUNT;
    const candidates = candidateLists[routeIndex % candidateLists.length];
    return recordRun(
      candidates[(routeIndex * 7) % candidates.length],
      runIndex,
    );
  });
}

/** The share of a line within `radiusM` of any track, by exact distances and without the app's grid. */
function measureShareNearTracks(positions, tracks, radiusM) {
  const ruler = new CheapRuler(positions[0].lat, 'meters');
  const toLine = points => points.map(({lat, lon}) => [lon, lat]);
  const line = toLine(positions);
  const trackLines = tracks.map(track => toLine(track.positions));
  const samples = range(25, ruler.lineDistance(line), 50).map(distanceM =>
    ruler.along(line, distanceM),
  );
  const isNear = sample =>
    trackLines.some(
      trackLine =>
        ruler.distance(sample, ruler.pointOnLine(trackLine, sample).point) <=
        radiusM,
    );
  return samples.filter(isNear).length / samples.length;
}

beforeAll(async () => {
  const outputDirectory = createDirectory();
  buildRegion({
    name: 'heidelberg',
    outputDirectory,
    osm: await readOsmFile(getDataPath('maps', 'heidelberg.osm.pbf')),
  });
  const store = openMapStore(outputDirectory);
  const {data: rows} = Papa.parse(
    readFileSync(getDataPath('maps', 'heidelberg.starts.csv'), 'utf8'),
    {header: true, dynamicTyping: true},
  );
  results = rows.slice(0, START_COUNT).map(({lat, lon}) => {
    const start = {lat, lon};
    const tracks = createHistory(store, start);
    const candidates = generateLoops(store, {
      start,
      sport: 'run',
      targetDistanceM: 5000,
    }).candidates.map((path, index) => ({id: String(index), path}));
    return {
      tracks,
      cards: chooseLoopCards(
        measureCandidates(candidates, tracks),
        listLoopLabels('run', false),
      ).cards,
    };
  });
}, 600_000);

function listCards(label) {
  return results.flatMap(({cards, tracks}) =>
    cards.filter(card => card.label === label).map(card => ({...card, tracks})),
  );
}

test('with 30 past runs, at least 90% of 5 km requests in Heidelberg have a Familiar card', () => {
  expect(listCards('familiar').length / START_COUNT).toBeGreaterThanOrEqual(
    0.9,
  );
});

test('each Familiar card runs within 30 m of past tracks for more than half its length', () => {
  expect(
    Math.min(
      ...listCards('familiar').map(({positions, tracks}) =>
        measureShareNearTracks(positions, tracks, 30),
      ),
    ),
  ).toBeGreaterThan(0.5);
});

test('each New card runs within 15 m of past tracks for less than a fifth of its length', () => {
  const shares = listCards('new').map(({positions, tracks}) =>
    measureShareNearTracks(positions, tracks, 15),
  );

  expect(shares).not.toHaveLength(0);
  expect(Math.max(...shares)).toBeLessThan(0.2);
});
