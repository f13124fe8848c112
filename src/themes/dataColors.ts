import {getRecoveryLevel} from '../lib/today/scoreLevels';
import type {Sport} from '../models/healthRecords';

export type GradientColors = [string, string];

/** Data colours are the same for every accent and colour scheme. */
export const DATA_GRADIENTS = {
  recovery: ['#12B886', '#40E0D0'],
  moderateRecovery: ['#F2A516', '#F7D154'],
  lowRecovery: ['#F0475B', '#FF8A7A'],
  sleep: ['#6A5CFF', '#B48CFF'],
  strain: ['#0091FF', '#5DD0FF'],
  progress: ['#0091FF', '#40E0D0'],
} satisfies Record<string, GradientColors>;

export const SLEEP_STAGE_COLORS = {
  awake: '#FF9F5A',
  rem: '#40E0D0',
  core: '#8B9CFF',
  deep: '#6A5CFF',
  asleep: '#8B78FF',
};

/** Zones 1 to 5. */
export const ZONE_COLORS = [
  '#9BD4FF',
  '#40C9C0',
  '#F5C542',
  '#FF8A3D',
  '#F0475B',
];

export const HEART_RATE_COLOR = '#F0475B';
export const ROUTE_COLOR = '#0091FF';

export const SPORT_COLORS: Record<Sport, string> = {
  run: ROUTE_COLOR,
  walk: '#12A87B',
  ride: '#EE7219',
  swim: '#12A5BD',
  other: '#8672FF',
};

const RECOVERY_GRADIENTS = {
  low: DATA_GRADIENTS.lowRecovery,
  moderate: DATA_GRADIENTS.moderateRecovery,
  high: DATA_GRADIENTS.recovery,
};

export function getRecoveryGradient(recovery: number): GradientColors {
  return RECOVERY_GRADIENTS[getRecoveryLevel(recovery)];
}
