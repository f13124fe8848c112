import {z} from 'zod';
import {positionSchema, tileCoordinateSchema} from './position';

export const poiCategorySchema = z.enum([
  'town',
  'street',
  'landmark',
  'viewpoint',
  'park',
  'drinkingWater',
  'other',
]);
export type PoiCategory = z.infer<typeof poiCategorySchema>;

export const pointOfInterestSchema = z.object({
  /** OpenStreetMap type prefix and id, such as `n123`. Stable across map builds. */
  id: z.string(),
  name: z.string().nullable(),
  category: poiCategorySchema,
  position: positionSchema,
  /** Tagged `wikidata` or `wikipedia`, and of a type that people visit. */
  isNotable: z.boolean(),
});
export type PointOfInterest = z.infer<typeof pointOfInterestSchema>;

export const MAX_QUERY_LENGTH = 100;
export const POI_TILE_ZOOM = 9;

export const searchPoisRequestSchema = z.strictObject({
  query: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
  biasPosition: positionSchema,
});

export const searchPoisResultSchema = z.object({
  pois: z.array(
    pointOfInterestSchema.extend({locality: z.string().nullable()}),
  ),
});

export const listPoisRequestSchema = z.strictObject({
  tile: tileCoordinateSchema.refine(tile => tile.zoom >= POI_TILE_ZOOM, {
    error: `zoom must be at least ${POI_TILE_ZOOM}`,
  }),
  categories: z
    .array(poiCategorySchema.exclude(['street', 'other']))
    .min(1)
    .max(poiCategorySchema.options.length),
});

export const listPoisResultSchema = z.object({
  pois: z.array(pointOfInterestSchema),
});
