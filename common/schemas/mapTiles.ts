import {z} from 'zod';
import {tileCoordinateSchema} from './position';

export const mapTileLayerSchema = z.enum(['terrain', 'vector']);
export type MapTileLayer = z.infer<typeof mapTileLayerSchema>;

export const MIN_MAP_TILE_ZOOM = 7;
/** Clients scale tiles up beyond these zooms. */
export const MAX_ZOOM_BY_LAYER: Record<MapTileLayer, number> = {
  terrain: 12,
  vector: 14,
};
export const TERRAIN_TILE_SIZE = 256;

export const getMapTileRequestSchema = z
  .strictObject({tile: tileCoordinateSchema, layer: mapTileLayerSchema})
  .refine(
    ({tile, layer}) =>
      tile.zoom >= MIN_MAP_TILE_ZOOM && tile.zoom <= MAX_ZOOM_BY_LAYER[layer],
    {
      error: 'tile.zoom is outside the zoom range of layer',
    },
  );

export const getMapTileResultSchema = z.object({
  /** A Terrarium PNG for `terrain`, a Mapbox Vector Tile for `vector`. */
  dataBase64: z.string(),
});

/** The layers of a vector tile, with the properties of their features. */
export interface VectorLayerProperties {
  landcover: {class: 'urban' | 'farmland' | 'grass' | 'rock' | 'wood' | 'park'};
  water: Record<string, never>;
  waterway: {class: 'river' | 'stream'};
  building: {heightM: number};
  road: {
    class:
      | 'motorway'
      | 'major'
      | 'street'
      | 'service'
      | 'cycleway'
      | 'track'
      | 'path'
      | 'rail';
    /** Only at the maximum zoom. */
    name?: string;
  };
  label: {
    class: 'city' | 'town' | 'village' | 'suburb' | 'peak' | 'park';
    name: string;
  };
}
export type VectorLayerName = keyof VectorLayerProperties;
