import path from 'node:path';
import maxBy from 'lodash/maxBy';
import {getBoundsCenter} from '../../common/geometry/boundsOperations';
import {getTileBounds} from '../../common/geometry/tiles';
import {readManifest} from '../../functions/src/mapStore/manifest';
import {listRegionNames} from '../../functions/src/mapStore/mapStore';
import {PREVIEW_URL} from '../serverAddresses';
import {startServers} from './startServers';
import {prepareSyntheticMapDirectory} from './syntheticMapDirectory';

const MAP_DIRECTORY = 'functions/map-data';

/** The preview's address, with the simulated position in the region's densest tile. */
function getRegionUrl(regionName: string): string {
  const {nodeCounts} = readManifest(path.join(MAP_DIRECTORY, regionName));
  const [zoom, x, y] = maxBy(Object.keys(nodeCounts), key => nodeCounts[key])!
    .split(/\D/)
    .map(Number);
  const {lat, lon} = getBoundsCenter(getTileBounds({zoom, x, y}));
  return `${PREVIEW_URL}?lat=${lat.toFixed(4)}&lon=${lon.toFixed(4)}`;
}

async function runDevServers(): Promise<void> {
  const regionNames = listRegionNames(MAP_DIRECTORY);
  const stopServers = await startServers({
    mapDirectory:
      regionNames.length > 0
        ? MAP_DIRECTORY
        : await prepareSyntheticMapDirectory(),
    includeFirestore: false,
    onOutput: chunk => process.stdout.write(chunk),
  });
  const urls =
    regionNames.length > 0
      ? regionNames.map(name => `${getRegionUrl(name)} (${name})`)
      : [PREVIEW_URL];
  console.log(
    `\nWakemile is running:\n${urls.map(url => `  ${url}\n`).join('')}`,
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => stopServers().then(() => process.exit()));
  }
}

void runDevServers();
