import type {RegionManifest} from '../mapStore/manifest';
import type {BuildContext} from './buildContext';
import {buildGraphTiles} from './graph/buildGraphTiles';
import {buildPoiTiles} from './pois/buildPoiTiles';
import {buildTerrainTiles} from './terrain/buildTerrainTiles';
import {buildVectorTiles} from './vector/buildVectorTiles';

export interface BuildStep {
  name: string;
  buildTiles(context: BuildContext, manifest: RegionManifest): void;
}

export const BUILD_STEPS: readonly BuildStep[] = [
  {name: 'routing graph', buildTiles: buildGraphTiles},
  {name: 'points of interest', buildTiles: buildPoiTiles},
  {name: 'vector tiles', buildTiles: buildVectorTiles},
  {name: 'terrain', buildTiles: buildTerrainTiles},
];
