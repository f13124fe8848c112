import {
  buildRoutingRegion,
  getOsmPath,
  readStarts,
} from '../../bench/loops/regions';
import {runTrial} from '../../bench/loops/runTrial';
import {readOsmFile} from '../../functions/src/mapBuilder/osm/readOsmFile';
import {openMapStore} from '../../functions/src/mapStore/mapStore';
import {setUpTemporaryDirectories} from '../fixtures/mapRegions';

const outputDirectory = setUpTemporaryDirectories()();

describe('10 km runs from ten starts in Monaco', () => {
  let trials;

  beforeAll(async () => {
    buildRoutingRegion(
      'monaco',
      await readOsmFile(getOsmPath('monaco')),
      outputDirectory,
    );
    const store = openMapStore(outputDirectory);
    trials = readStarts('monaco')
      .slice(0, 10)
      .map(start =>
        runTrial(store, {start, sport: 'run', targetDistanceM: 10_000}),
      );
  });

  test('begin with a true circuit within 3%', () => {
    expect(
      trials.filter(trial => !(trial.isTrueCircuit && trial.isExact)),
    ).toEqual([]);
  });

  test('have at least 12 candidates', () => {
    expect(trials.filter(trial => trial.candidateCount < 12)).toEqual([]);
  });

  test('have no two candidates that share more than 70%', () => {
    expect(trials.filter(trial => trial.maxSharedRatio > 0.7)).toEqual([]);
  });
});
