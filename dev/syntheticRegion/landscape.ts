import {
  EARTH_RADIUS_M,
  RADIANS_PER_DEGREE,
} from '../../common/geometry/distance';
import type {Position} from '../../common/schemas/position';
import {SYNTHETIC_REGION_CENTER} from './center';
import type {Point} from './plane';

export const TOWN_CENTER: Point = {x: 0, y: 420};
export const HILLS = [
  {name: 'Beacon Hill', x: 1500, y: 2100, radiusM: 1150, heightM: 215},
  {name: 'Raven Top', x: 3300, y: 3300, radiusM: 1300, heightM: 290},
  {name: 'Hare Knoll', x: -2700, y: -2700, radiusM: 1050, heightM: 160},
];

const RIVER_ELEVATION_M = 96;
const TERRAIN_RADIUS_M = 11_000;
const METERS_PER_LAT_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const METERS_PER_LON_DEGREE =
  METERS_PER_LAT_DEGREE *
  Math.cos(SYNTHETIC_REGION_CENTER.lat * RADIANS_PER_DEGREE);

/** How far north the river's meanders move the plan; they fade with distance from the river. */
function getMeanderM(x: number, y: number): number {
  return (
    (260 * Math.sin(x / 820) + 330 * Math.sin(x / 2100)) / (1 + (y / 1800) ** 2)
  );
}

/** Bends the plan smoothly, which curves the river and the streets, and puts it on the globe. */
export function toPosition({x, y}: Point): Position {
  const eastM = x + 42 * Math.sin(y / 290 + x / 710) + 7 * Math.sin(y / 95);
  const northM =
    y +
    36 * Math.sin(x / 260 - y / 640) +
    7 * Math.sin(x / 105) +
    getMeanderM(x, y);
  return {
    lat:
      SYNTHETIC_REGION_CENTER.lat +
      (northM - TOWN_CENTER.y) / METERS_PER_LAT_DEGREE,
    lon:
      SYNTHETIC_REGION_CENTER.lon +
      (eastM - TOWN_CENTER.x) / METERS_PER_LON_DEGREE,
  };
}

/** A flat valley floor between rolling slopes, with the three hills on top. */
export function sampleSyntheticElevation(
  lat: number,
  lon: number,
): number | null {
  const x =
    (lon - SYNTHETIC_REGION_CENTER.lon) * METERS_PER_LON_DEGREE + TOWN_CENTER.x;
  const northM =
    (lat - SYNTHETIC_REGION_CENTER.lat) * METERS_PER_LAT_DEGREE + TOWN_CENTER.y;
  if (Math.max(Math.abs(x), Math.abs(northM)) > TERRAIN_RADIUS_M) {
    return null;
  }
  const y = northM - getMeanderM(x, northM);
  const ridges =
    Math.sin(x / 310 + 1.7 * Math.sin(y / 430)) *
    Math.sin(y / 350 + 1.3 * Math.sin(x / 520));
  const uplandM =
    ((330 * y * y) / (y * y + 6500 ** 2)) *
    (1 + 0.45 * Math.sin(x / 1500 + y / 2300));
  let hillsM = 0;
  for (const hill of HILLS) {
    const dx = x - hill.x;
    const dy = y - hill.y;
    const falloff = 1 + (dx * dx + dy * dy) / (2 * hill.radiusM * hill.radiusM);
    hillsM += hill.heightM / (falloff * falloff * falloff);
  }
  const valleyFactor = (y * y) / (y * y + 600 ** 2);
  return (
    RIVER_ELEVATION_M +
    valleyFactor * (8 + uplandM + hillsM) * (1 + 0.11 * ridges)
  );
}
