import {existsSync, mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {MANIFEST_FILE_NAME, type RegionManifest} from '../mapStore/manifest';
import {encodeTile} from '../mapStore/tileFormat';
import {getTilePath} from '../mapStore/tileLayer';
import type {BuildContext} from './buildContext';
import {BUILD_STEPS, type BuildStep} from './buildSteps';
import {createManifest} from './createManifest';
import type {ElevationSampler} from './elevation/elevationSampler';
import type {OsmData} from './osm/osmData';
import {replaceDirectory} from './replaceDirectory';

const REGION_NAME_PATTERN = /^[\p{L}\p{N}][\p{L}\p{N}_. ()-]*$/u;

export interface RegionOptions {
  /** The region becomes the subdirectory `name` of `outputDirectory`. */
  name: string;
  outputDirectory: string;
  osm: OsmData;
  sampleElevation?: ElevationSampler;
  steps?: readonly BuildStep[];
  onStepStart?(step: BuildStep, stepIndex: number): void;
}

/** Builds or replaces one region. A failure leaves the previous build as it was. */
export function buildRegion({
  name,
  outputDirectory,
  osm,
  sampleElevation = () => null,
  steps = BUILD_STEPS,
  onStepStart,
}: RegionOptions): RegionManifest {
  if (!REGION_NAME_PATTERN.test(name)) {
    throw new Error(
      `Region name "${name}" does not match ${REGION_NAME_PATTERN}`,
    );
  }
  const regionDirectory = path.join(outputDirectory, name);
  if (
    existsSync(regionDirectory) &&
    !existsSync(path.join(regionDirectory, MANIFEST_FILE_NAME))
  ) {
    throw new Error(
      `${regionDirectory} exists and is not a region; choose another name or output directory`,
    );
  }
  const manifest = createManifest(osm, sampleElevation);
  replaceDirectory(regionDirectory, stagingDirectory => {
    const context: BuildContext = {
      osm,
      sampleElevation,
      writeTile(layer, tile, data) {
        const tilePath = getTilePath(stagingDirectory, layer.name, tile);
        mkdirSync(path.dirname(tilePath), {recursive: true});
        writeFileSync(tilePath, encodeTile(data));
      },
    };
    steps.forEach((step, stepIndex) => {
      onStepStart?.(step, stepIndex);
      step.buildTiles(context, manifest);
    });
    writeFileSync(
      path.join(stagingDirectory, MANIFEST_FILE_NAME),
      JSON.stringify(manifest),
    );
  });
  return manifest;
}
