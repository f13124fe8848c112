import type {TNode} from 'txml/txml';
import type {Position} from '../../../common/schemas/position';
import {GpxError} from './gpxError';
import {findChildren, getChildText, getChildValue, parseXml} from './parseXml';

const ROOT_TAG_PATTERN = /^(?:[^:]+:)?gpx$/;
/** Devices write values such as -32768 and 1e25 for a missing elevation. */
const MAX_ABSOLUTE_ELEVATION_M = 9_000;

export interface GpxPoint extends Position {
  elevationM: number | null;
  timeMs: number | null;
}

export interface GpxSegment {
  /** The name of the enclosing `trk` or `rte`. */
  name: string | null;
  /** Its activity in the writer's own words, such as `cycling`; empty if absent. */
  type: string;
  points: GpxPoint[];
}

export interface GpxDocument {
  name: string | null;
  /** The non-empty track segments in file order; without any, the routes. */
  segments: GpxSegment[];
}

/** Null unless `text` is a number within ±`limit`. */
function parseBoundedNumber(
  text: string | null | undefined,
  limit: number,
): number | null {
  const value = text?.trim() ? Number(text) : NaN;
  return Math.abs(value) <= limit ? value : null;
}

function parsePoints(
  parent: TNode,
  tagName: string,
  prefix: string,
): GpxPoint[] {
  const elevationTagName = `${prefix}ele`;
  const timeTagName = `${prefix}time`;
  return findChildren(parent, prefix + tagName).map((element, index) => {
    const lat = parseBoundedNumber(element.attributes.lat, 90);
    const lon = parseBoundedNumber(element.attributes.lon, 180);
    if (lat === null || lon === null) {
      throw new GpxError(
        'unreadable',
        `${tagName} at index ${index} has an invalid lat or lon`,
      );
    }
    const timeMs = Date.parse(getChildValue(element, timeTagName));
    return {
      lat,
      lon,
      elevationM: parseBoundedNumber(
        getChildValue(element, elevationTagName),
        MAX_ABSOLUTE_ELEVATION_M,
      ),
      timeMs: Number.isNaN(timeMs) ? null : timeMs,
    };
  });
}

function parseRootElement(bytes: Uint8Array): TNode {
  let document: TNode;
  try {
    document = parseXml(bytes);
  } catch (error) {
    throw new GpxError('unreadable', 'The file is not well-formed XML', {
      cause: error,
    });
  }
  const root = document.children.find(
    (node): node is TNode =>
      typeof node !== 'string' && ROOT_TAG_PATTERN.test(node.tagName),
  );
  if (!root) {
    throw new GpxError('unreadable', 'The root element is not gpx');
  }
  return root;
}

/** Reads GPX 1.0 and 1.1. Throws a `GpxError`. */
export function parseGpx(bytes: Uint8Array): GpxDocument {
  const root = parseRootElement(bytes);
  const prefix = root.tagName.slice(0, -'gpx'.length);
  const getName = (element: TNode): string | null =>
    getChildText(element, `${prefix}name`) || null;
  const describe = (element: TNode): Omit<GpxSegment, 'points'> => ({
    name: getName(element),
    type: getChildText(element, `${prefix}type`),
  });
  const hasPoints = (segment: GpxSegment): boolean => segment.points.length > 0;

  const readTracks = (): GpxSegment[] =>
    findChildren(root, `${prefix}trk`).flatMap(track => {
      const description = describe(track);
      return findChildren(track, `${prefix}trkseg`).map(segment => ({
        ...description,
        points: parsePoints(segment, 'trkpt', prefix),
      }));
    });
  const readRoutes = (): GpxSegment[] =>
    findChildren(root, `${prefix}rte`).map(route => ({
      ...describe(route),
      points: parsePoints(route, 'rtept', prefix),
    }));

  const trackSegments = readTracks().filter(hasPoints);
  // GPX 1.0 has no metadata element: the root holds the name.
  const [metadata = root] = findChildren(root, `${prefix}metadata`);
  return {
    name: getName(metadata),
    segments:
      trackSegments.length > 0 ? trackSegments : readRoutes().filter(hasPoints),
  };
}
