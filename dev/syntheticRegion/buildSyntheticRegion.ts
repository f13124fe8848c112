import {buildRegion} from '../../functions/src/mapBuilder/buildRegion';
import {createOsmData} from '../../functions/src/mapBuilder/osm/osmCollector';
import {createSyntheticElements} from './createSyntheticElements';
import {sampleSyntheticElevation} from './landscape';

/** Builds the region `synthetic` in `outputDirectory`, with the pipeline that builds real regions. */
export async function buildSyntheticRegion(
  outputDirectory: string,
): Promise<void> {
  buildRegion({
    name: 'synthetic',
    outputDirectory,
    osm: createOsmData(createSyntheticElements()),
    sampleElevation: sampleSyntheticElevation,
  });
}
