import type {Position} from '../schemas/position';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getBounds(positions: readonly Position[]): Bounds {
  const bounds = {
    west: Infinity,
    south: Infinity,
    east: -Infinity,
    north: -Infinity,
  };
  for (const {lat, lon} of positions) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}
