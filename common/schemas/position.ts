import {z} from 'zod';

/** WGS 84 coordinates in degrees. */
export const positionSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

export const MAX_TILE_ZOOM = 16;

/** A Web Mercator tile in the XYZ scheme. */
export const tileCoordinateSchema = z
  .strictObject({
    zoom: z.int().min(0).max(MAX_TILE_ZOOM),
    x: z.int().min(0),
    y: z.int().min(0),
  })
  .refine(({zoom, x, y}) => x < 2 ** zoom && y < 2 ** zoom, {
    error: 'x and y must be less than 2^zoom',
  });
export type TileCoordinate = z.infer<typeof tileCoordinateSchema>;
