import {z} from 'zod';
import {pathSchema, routeSportSchema} from '../../common/schemas/routing';

export const MAX_ROUTE_NAME_LENGTH = 120;

export const routeNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_ROUTE_NAME_LENGTH);

export const routeSchema = pathSchema.extend({
  id: z.string().min(1),
  name: routeNameSchema,
  routeType: z.enum(['loop', 'drawn', 'gpx']),
  sport: routeSportSchema,
  createdAtMs: z.number(),
  /** Null where the surface is unknown, as in a GPX file. */
  offRoadRatio: z.number().nullable(),
  cyclewayRatio: z.number().nullable(),
});
export type Route = z.infer<typeof routeSchema>;

/** A route's geometry and what is known about it, without its identity. */
export type RoutePath = Omit<
  Route,
  'id' | 'name' | 'routeType' | 'sport' | 'createdAtMs'
>;

/** A list row. */
export interface RouteSummary extends Pick<
  Route,
  | 'id'
  | 'name'
  | 'routeType'
  | 'sport'
  | 'createdAtMs'
  | 'distanceM'
  | 'elevationGainM'
> {
  /** The simplified line as an encoded polyline, for thumbnails. */
  overviewPolyline: string;
}
