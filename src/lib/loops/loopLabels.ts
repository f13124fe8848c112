import {
  MIN_LANDMARK_COUNT,
  type RouteSport,
} from '../../../common/schemas/routing';
import type {RoutePath} from '../../models/route';
import type {MeasuredCandidate} from './measureCandidates';

export const FAMILIAR_OVERLAP_RATIO = 0.5;
export const NEW_OVERLAP_RATIO = 0.2;
export const MIN_SURFACE_RATIO = 0.3;
/** Further landmarks no longer raise a candidate's score. */
const SATURATING_LANDMARK_COUNT = 12;

export type LoopLabel =
  'familiar' | 'new' | 'offRoad' | 'cycleway' | 'landmarks';

interface LabelRule {
  isMet(candidate: MeasuredCandidate): boolean;
  /** From 0 to 1; how well the candidate represents the label. */
  getScore(candidate: MeasuredCandidate): number;
}

export function countLandmarks(path: RoutePath): number {
  return new Set(path.pois.filter(poi => poi.isNotable).map(poi => poi.id))
    .size;
}

function createSurfaceRule(field: 'offRoadRatio' | 'cyclewayRatio'): LabelRule {
  return {
    isMet: ({path}) => (path[field] ?? 0) >= MIN_SURFACE_RATIO,
    getScore: ({path}) => path[field] ?? 0,
  };
}

export const LABEL_RULES: Record<LoopLabel, LabelRule> = {
  familiar: {
    isMet: ({overlapRatio}) => overlapRatio > FAMILIAR_OVERLAP_RATIO,
    getScore: ({overlapRatio}) => overlapRatio,
  },
  new: {
    isMet: ({overlapRatio}) => overlapRatio < NEW_OVERLAP_RATIO,
    getScore: ({overlapRatio}) => 1 - overlapRatio,
  },
  offRoad: createSurfaceRule('offRoadRatio'),
  cycleway: createSurfaceRule('cyclewayRatio'),
  landmarks: {
    isMet: ({path}) => countLandmarks(path) >= MIN_LANDMARK_COUNT,
    getScore: ({path}) =>
      Math.min(1, countLandmarks(path) / SATURATING_LANDMARK_COUNT),
  },
};

/** The labels that a request can show, in display order. */
export function listLoopLabels(
  sport: RouteSport,
  includeLandmarks: boolean,
): LoopLabel[] {
  const labels: LoopLabel[] = [
    'familiar',
    'new',
    sport === 'ride' ? 'cycleway' : 'offRoad',
  ];
  return includeLandmarks ? ['landmarks', ...labels] : labels;
}
