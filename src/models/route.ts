import {z} from 'zod';
import {pathSchema, routeSportSchema} from '../../common/schemas/routing';

export const MAX_ROUTE_NAME_LENGTH = 120;

export const routeSchema = pathSchema.extend({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_ROUTE_NAME_LENGTH),
  routeType: z.enum(['loop', 'drawn', 'gpx']),
  sport: routeSportSchema,
  createdAtMs: z.number(),
  /** Null where the surface is unknown, as in a GPX file. */
  offRoadRatio: z.number().nullable(),
  cyclewayRatio: z.number().nullable(),
});
export type Route = z.infer<typeof routeSchema>;
