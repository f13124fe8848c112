import {buildSyntheticRegion} from '../syntheticRegion/buildSyntheticRegion';

const SYNTHETIC_MAP_DIRECTORY = 'dev/.cache/map-data';

/** Builds the synthetic region afresh, so that it always matches the code, and returns its map directory. */
export async function prepareSyntheticMapDirectory(): Promise<string> {
  await buildSyntheticRegion(SYNTHETIC_MAP_DIRECTORY);
  return SYNTHETIC_MAP_DIRECTORY;
}
