import last from 'lodash/last';
import sumBy from 'lodash/sumBy';
import {z} from 'zod';
import {getDistanceM, getPathLengthM} from '../../../common/geometry/distance';
import {decodePolyline} from '../../../common/geometry/polyline';
import {positionSchema, type Position} from '../../../common/schemas/position';
import {pathSchema, routeSportSchema} from '../../../common/schemas/routing';

/** The ends of a draft count as joined within this distance. */
const CLOSED_DRAFT_GAP_M = 5;

const snapFailureSchema = z.enum([
  'offline',
  'outOfRange',
  'notFound',
  'unavailable',
]);
export type SnapFailure = z.infer<typeof snapFailureSchema>;

/** `from` and `to` are the positions that the user chose; a snapped path may start and end beside them. */
const segmentBaseSchema = z.object({
  id: z.string(),
  from: positionSchema,
  to: positionSchema,
});

const draftSegmentSchema = z.discriminatedUnion('type', [
  segmentBaseSchema.extend({type: z.literal('pending')}),
  segmentBaseSchema.extend({
    type: z.literal('failed'),
    failure: snapFailureSchema,
  }),
  segmentBaseSchema.extend({type: z.literal('straight')}),
  segmentBaseSchema.extend({type: z.literal('snapped'), path: pathSchema}),
  segmentBaseSchema.extend({type: z.literal('freehand'), polyline: z.string()}),
]);
export type DraftSegment = z.infer<typeof draftSegmentSchema>;

export const routeDraftSchema = z.object({
  sport: routeSportSchema,
  start: positionSchema.nullable(),
  segments: z.array(draftSegmentSchema),
});
export type RouteDraft = z.infer<typeof routeDraftSchema>;

export function getDraftEnd(draft: RouteDraft): Position | null {
  return last(draft.segments)?.to ?? draft.start;
}

export function isSegmentResolved(segment: DraftSegment): boolean {
  return segment.type !== 'pending' && segment.type !== 'failed';
}

export function isDraftClosed(draft: RouteDraft): boolean {
  const end = last(draft.segments)?.to;
  return Boolean(
    draft.start && end && getDistanceM(draft.start, end) <= CLOSED_DRAFT_GAP_M,
  );
}

function getSegmentPositions(segment: DraftSegment): Position[] {
  switch (segment.type) {
    case 'snapped':
      return decodePolyline(segment.path.polyline);
    case 'freehand':
      return decodePolyline(segment.polyline);
    default:
      return [segment.from, segment.to];
  }
}

/** A segment with its part of the draft's line. */
export interface DraftLeg {
  segment: DraftSegment;
  /** Begins at the end of the previous leg, so that the legs form one line. */
  positions: Position[];
  lengthM: number;
}

/** An unresolved segment counts as a straight line. */
export function getDraftLegs(draft: RouteDraft): DraftLeg[] {
  let previousEnd: Position | undefined;
  return draft.segments.map(segment => {
    const ownPositions = getSegmentPositions(segment);
    // An unsnapped segment continues from where the snapped line ended, not from the tap beside it.
    const positions = previousEnd
      ? [previousEnd, ...ownPositions.slice(segment.type === 'snapped' ? 0 : 1)]
      : ownPositions;
    previousEnd = last(positions);
    return {segment, positions, lengthM: getPathLengthM(positions)};
  });
}

export function joinLegPositions(legs: readonly DraftLeg[]): Position[] {
  return legs.flatMap((leg, index) => leg.positions.slice(index === 0 ? 0 : 1));
}

export function getLegsLengthM(legs: readonly DraftLeg[]): number {
  return sumBy(legs, leg => leg.lengthM);
}
