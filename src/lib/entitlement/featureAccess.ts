import type {Entitlement} from '../../../common/schemas/purchases';
import type {LocalDate} from '../../models/localDate';
import {getTrailingRange} from '../time/localDate';

export const FREE_HISTORY_DAY_COUNT = 365;
export const FREE_FLYOVER_DAY_COUNT = 7;
export const FREE_DRAWN_ROUTE_COUNT = 1;

export const PREMIUM_FEATURES = [
  'prescribedWorkout',
  'sleepBalance',
  'poiCollection',
  'olderFlyovers',
  'unlimitedDrawnRoutes',
  'fullHistory',
  'reports',
  'extraExportFormats',
  'watchCustomization',
] as const;

export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];
export type FeatureAccess = Record<PremiumFeature, boolean>;

function createFeatureAccess(isGranted: boolean): FeatureAccess {
  return Object.fromEntries(
    PREMIUM_FEATURES.map(feature => [feature, isGranted]),
  ) as FeatureAccess;
}

export const FEATURE_ACCESS_BY_TIER: Record<
  Entitlement['tier'],
  FeatureAccess
> = {
  free: createFeatureAccess(false),
  premium: createFeatureAccess(true),
};

/** The earliest date that the user may see, or null without a limit. */
export function getFirstVisibleDate(
  access: FeatureAccess,
  today: LocalDate,
): LocalDate | null {
  return access.fullHistory
    ? null
    : getTrailingRange(today, FREE_HISTORY_DAY_COUNT).startDate;
}
