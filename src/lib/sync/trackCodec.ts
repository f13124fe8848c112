import {decode, encode} from '@googlemaps/polyline-codec';
import {
  decodePolyline,
  encodePolyline,
} from '../../../common/geometry/polyline';
import type {TrackPoint} from '../../models/healthRecords';

const ELEVATION_UNITS_PER_M = 10;
/** Below every valid elevation. */
const MISSING_ELEVATION = -100_000;

/** About 7 bytes a point, to 0.1 m and 1 ms. */
export interface EncodedTrack {
  positions: string;
  /** Pairs of time after the workout's start and elevation, in the same delta encoding. */
  profile: string;
}

export function encodeTrack(
  track: readonly TrackPoint[],
  startMs: number,
): EncodedTrack {
  return {
    positions: encodePolyline(track),
    profile: encode(
      track.map(({timeMs, elevationM}) => [
        timeMs - startMs,
        elevationM === null
          ? MISSING_ELEVATION
          : elevationM * ELEVATION_UNITS_PER_M,
      ]),
      0,
    ),
  };
}

export function decodeTrack(
  {positions, profile}: EncodedTrack,
  startMs: number,
): TrackPoint[] {
  const pairs = decode(profile, 0);
  return decodePolyline(positions).map(({lat, lon}, index) => ({
    lat,
    lon,
    timeMs: startMs + pairs[index][0],
    elevationM:
      pairs[index][1] === MISSING_ELEVATION
        ? null
        : pairs[index][1] / ELEVATION_UNITS_PER_M,
  }));
}
