import {readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {MAP_FORMAT_VERSION, MapDataError} from './tileFormat';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const COVERAGE_ZOOM = 11;
/** Terrain and sea extend this far beyond a region's streets, to give the flyover a horizon. */
export const REGION_PADDING_M = 8000;

const manifestSchema = z.object({
  formatVersion: z.literal(MAP_FORMAT_VERSION),
  bounds: z.object({
    west: z.number(),
    south: z.number(),
    east: z.number(),
    north: z.number(),
  }),
  hasElevation: z.boolean(),
  /** OpenStreetMap nodes in each tile at `COVERAGE_ZOOM`, by tile key. */
  nodeCounts: z.record(z.string(), z.int()),
});
export type RegionManifest = z.infer<typeof manifestSchema>;

export function readManifest(regionDirectory: string): RegionManifest {
  const manifestPath = path.join(regionDirectory, MANIFEST_FILE_NAME);
  try {
    return manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
  } catch (error) {
    throw new MapDataError(
      `${manifestPath} is not a manifest of format version ${MAP_FORMAT_VERSION}; rebuild the region with map:build`,
      {cause: error},
    );
  }
}
