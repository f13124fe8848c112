import type {TileCoordinate} from '../../../common/schemas/position';
import type {TileLayer} from '../mapStore/tileLayer';
import type {ElevationSampler} from './elevation/elevationSampler';
import type {OsmData} from './osm/osmData';

/** What each step of the build receives. */
export interface BuildContext {
  osm: OsmData;
  sampleElevation: ElevationSampler;
  writeTile<Stored extends object>(
    layer: TileLayer<Stored, unknown>,
    tile: TileCoordinate,
    data: Stored,
  ): void;
}
