import {decode} from '@googlemaps/polyline-codec';
import type {Position} from '../schemas/position';

const POLYLINE_PRECISION = 6;
const COORDINATE_SCALE = 10 ** POLYLINE_PRECISION;
const CONTINUATION_BIT = 0x20;
const CHARACTER_OFFSET = 63;
/** Bounds the argument count of `String.fromCharCode`. */
const MAX_PENDING_CODE_COUNT = 4_096;

/** Appends `delta` in zigzag form, five bits to a character. */
function appendDelta(characterCodes: number[], delta: number): void {
  let bits = delta < 0 ? ~(delta << 1) : delta << 1;
  while (bits >= CONTINUATION_BIT) {
    characterCodes.push((CONTINUATION_BIT | (bits & 0x1f)) + CHARACTER_OFFSET);
    bits >>= 5;
  }
  characterCodes.push(bits + CHARACTER_OFFSET);
}

/** The library's encoder builds a string for each character, which takes three times as long on Hermes. */
export function encodePolyline(positions: readonly Position[]): string {
  const characterCodes: number[] = [];
  let polyline = '';
  let previousLat = 0;
  let previousLon = 0;
  for (let index = 0; index < positions.length; index++) {
    const lat = Math.round(positions[index].lat * COORDINATE_SCALE);
    const lon = Math.round(positions[index].lon * COORDINATE_SCALE);
    appendDelta(characterCodes, lat - previousLat);
    appendDelta(characterCodes, lon - previousLon);
    previousLat = lat;
    previousLon = lon;
    if (
      characterCodes.length >= MAX_PENDING_CODE_COUNT ||
      index === positions.length - 1
    ) {
      polyline += String.fromCharCode.apply(null, characterCodes);
      characterCodes.length = 0;
    }
  }
  return polyline;
}

export function decodePolyline(polyline: string): Position[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lon]) => ({lat, lon}));
}
