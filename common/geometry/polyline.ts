import {decode, encode} from '@googlemaps/polyline-codec';
import type {Position} from '../schemas/position';

const POLYLINE_PRECISION = 6;

export function encodePolyline(positions: readonly Position[]): string {
  return encode(
    positions.map(({lat, lon}) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(polyline: string): Position[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lon]) => ({lat, lon}));
}
