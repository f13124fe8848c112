import type {TNode} from 'txml/txml';
import {GpxError} from './gpxError';
import {packTrackPoints, parsePoints, type GpxPoint} from './parsePoints';
import {decodeXml, findChildren, getChildText, parseXml} from './parseXml';

const ROOT_TAG_PATTERN = /^(?:[^:]+:)?gpx$/;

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

function parseRootElement(bytes: Uint8Array): TNode {
  let document: TNode;
  try {
    document = parseXml(packTrackPoints(decodeXml(bytes)));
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
