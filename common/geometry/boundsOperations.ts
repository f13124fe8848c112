import type {Position} from '../schemas/position';
import type {Bounds} from './bounds';
import {EARTH_RADIUS_M, RADIANS_PER_DEGREE} from './distance';

export function containsPosition(
  bounds: Bounds,
  {lat, lon}: Position,
): boolean {
  return (
    lon >= bounds.west &&
    lon <= bounds.east &&
    lat >= bounds.south &&
    lat <= bounds.north
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}

/** The common part of two bounds that intersect. */
export function getIntersection(first: Bounds, second: Bounds): Bounds {
  return {
    west: Math.max(first.west, second.west),
    south: Math.max(first.south, second.south),
    east: Math.min(first.east, second.east),
    north: Math.min(first.north, second.north),
  };
}

export function getBoundsCenter({west, south, east, north}: Bounds): Position {
  return {lat: (south + north) / 2, lon: (west + east) / 2};
}

/** Grows `bounds` by `paddingM` on each side, up to the poles and the antimeridian. */
export function padBounds(bounds: Bounds, paddingM: number): Bounds {
  const latPadding = paddingM / (EARTH_RADIUS_M * RADIANS_PER_DEGREE);
  const lonPadding =
    latPadding / Math.cos(getBoundsCenter(bounds).lat * RADIANS_PER_DEGREE);
  return {
    west: Math.max(-180, bounds.west - lonPadding),
    south: Math.max(-90, bounds.south - latPadding),
    east: Math.min(180, bounds.east + lonPadding),
    north: Math.min(90, bounds.north + latPadding),
  };
}
