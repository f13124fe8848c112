import chunk from 'lodash/chunk';
import flatten from 'lodash/flatten';
import last from 'lodash/last';
import orderBy from 'lodash/orderBy';
import {getDistanceM, getPathLengthM} from '../../../common/geometry/distance';
import {simplifyPositions} from '../../../common/geometry/simplify';
import type {RouteSport} from '../../../common/schemas/routing';
import {MAX_ROUTE_NAME_LENGTH} from '../../models/route';
import type {PickedFile} from '../../services/files';
import {mapInChunks} from '../async/mapInChunks';
import {GpxError} from './gpxError';
import {parseGpx, type GpxSegment} from './parseGpx';
import type {GpxPoint} from './parsePoints';

export const MAX_GPX_FILE_SIZE_MB = 50;
export const MAX_GPX_FILE_SIZE_BYTES = MAX_GPX_FILE_SIZE_MB * 1024 * 1024;
export const MAX_GPX_POINT_COUNT = 50_000;
export const MAX_SEGMENT_GAP_M = 200;

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;
const INITIAL_SIMPLIFY_TOLERANCE_M = 0.5;
/** Douglas-Peucker is quadratic and recursive at worst, so it runs on batches. */
const SIMPLIFY_BATCH_SIZE = 500;

/** A run of segments without a gap longer than `MAX_SEGMENT_GAP_M`. */
export interface GpxPart {
  name: string;
  sport: RouteSport;
  points: GpxPoint[];
  distanceM: number;
}

function groupAdjacentSegments(segments: GpxSegment[]): GpxSegment[][] {
  const groups: GpxSegment[][] = [];
  let previousEnd: GpxPoint | undefined;
  for (const segment of segments) {
    if (
      previousEnd &&
      getDistanceM(previousEnd, segment.points[0]) <= MAX_SEGMENT_GAP_M
    ) {
      groups[groups.length - 1].push(segment);
    } else {
      groups.push([segment]);
    }
    previousEnd = last(segment.points);
  }
  return groups;
}

async function downsamplePoints(points: GpxPoint[]): Promise<GpxPoint[]> {
  let keptPoints = points;
  for (
    let toleranceM = INITIAL_SIMPLIFY_TOLERANCE_M;
    keptPoints.length > MAX_GPX_POINT_COUNT;
    toleranceM *= 2
  ) {
    keptPoints = flatten(
      await mapInChunks(chunk(keptPoints, SIMPLIFY_BATCH_SIZE), batch =>
        simplifyPositions(batch, toleranceM),
      ),
    );
  }
  return keptPoints;
}

function getSport(activityType: string): RouteSport {
  if (/bik|cycl|ride/i.test(activityType)) {
    return 'ride';
  }
  return /walk|hik/i.test(activityType) ? 'walk' : 'run';
}

function normalizeName(name: string | null): string {
  return (name ?? '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_ROUTE_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE, '');
}

/** The followable parts of a GPX document, longest first. Rejects with a `GpxError` if it has none. */
export async function parseGpxParts(
  bytes: Uint8Array,
  fileName: string,
): Promise<GpxPart[]> {
  const document = await parseGpx(bytes);
  const fallbackName =
    normalizeName(document.name) ||
    normalizeName(fileName.replace(/\.gpx$/i, '')) ||
    'GPX';
  const parts: GpxPart[] = [];
  for (const segments of groupAdjacentSegments(document.segments)) {
    const points = await downsamplePoints(
      flatten(segments.map(segment => segment.points)),
    );
    const distanceM = getPathLengthM(points);
    if (distanceM > 0) {
      parts.push({
        name: normalizeName(segments[0].name) || fallbackName,
        sport: getSport(segments[0].type),
        points,
        distanceM,
      });
    }
  }
  if (parts.length === 0) {
    throw new GpxError('unreadable', 'No trk or rte has a positive length');
  }
  return orderBy(parts, 'distanceM', 'desc');
}

/** Refuses an oversized file before reading it. */
export async function readGpxParts(
  file: Pick<PickedFile, 'name' | 'sizeBytes' | 'readBytes'>,
): Promise<GpxPart[]> {
  if (file.sizeBytes > MAX_GPX_FILE_SIZE_BYTES) {
    throw new GpxError(
      'tooLarge',
      `sizeBytes ${file.sizeBytes} exceeds ${MAX_GPX_FILE_SIZE_BYTES}`,
    );
  }
  return parseGpxParts(await file.readBytes(), file.name);
}
