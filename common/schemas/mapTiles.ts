import {z} from 'zod';
import {tileCoordinateSchema} from './position';

export const getMapTileRequestSchema = z.strictObject({
  tile: tileCoordinateSchema,
  layer: z.enum(['terrain', 'vector']),
});

export const getMapTileResultSchema = z.object({
  /** A Terrarium PNG for `terrain`, a Mapbox Vector Tile for `vector`. */
  dataBase64: z.string(),
});
