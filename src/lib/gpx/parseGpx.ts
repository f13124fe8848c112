import memoize from 'lodash/memoize';
import type {TNode} from 'txml/txml';
import {mapInChunks} from '../async/mapInChunks';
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

async function parseRootElement(bytes: Uint8Array): Promise<TNode> {
  let document: TNode;
  try {
    const chunks = await mapInChunks(await decodeXml(bytes), packTrackPoints);
    document = parseXml(chunks.join(''));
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

/** The element that holds the points, and the `trk` or `rte` that names them. */
interface SegmentSource {
  container: TNode;
  parent: TNode;
}

function getName(element: TNode, prefix: string): string | null {
  return getChildText(element, `${prefix}name`) || null;
}

/** Leaves out the segments that have no points. */
async function parseSegments(
  sources: SegmentSource[],
  pointTagName: string,
  prefix: string,
): Promise<GpxSegment[]> {
  const describe = memoize((parent: TNode) => ({
    name: getName(parent, prefix),
    type: getChildText(parent, `${prefix}type`),
  }));
  const segments = sources.map(({parent}): GpxSegment => ({
    ...describe(parent),
    points: [],
  }));
  // One pass over all segments, so that it also yields in a file of many short ones.
  const nodes = sources.flatMap(({container}, index) =>
    container.children.map(node => ({node, points: segments[index].points})),
  );
  await mapInChunks(nodes, ({node, points}) =>
    parsePoints(node, pointTagName, prefix).forEach(point =>
      points.push(point),
    ),
  );
  return segments.filter(segment => segment.points.length > 0);
}

/** Reads GPX 1.0 and 1.1, yielding to the event loop. Rejects with a `GpxError`. */
export async function parseGpx(bytes: Uint8Array): Promise<GpxDocument> {
  const root = await parseRootElement(bytes);
  const prefix = root.tagName.slice(0, -'gpx'.length);
  const trackSources = findChildren(root, `${prefix}trk`).flatMap(parent =>
    findChildren(parent, `${prefix}trkseg`).map(container => ({
      container,
      parent,
    })),
  );
  const routeSources = findChildren(root, `${prefix}rte`).map(route => ({
    container: route,
    parent: route,
  }));

  const trackSegments = await parseSegments(trackSources, 'trkpt', prefix);
  // GPX 1.0 has no metadata element: the root holds the name.
  const [metadata = root] = findChildren(root, `${prefix}metadata`);
  return {
    name: getName(metadata, prefix),
    segments:
      trackSegments.length > 0
        ? trackSegments
        : await parseSegments(routeSources, 'rtept', prefix),
  };
}
