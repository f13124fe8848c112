import type {TNode} from 'txml/txml';
import type {Position} from '../../../common/schemas/position';
import {GpxError} from './gpxError';
import {getChildValue} from './parseXml';

/** Devices write values such as -32768 and 1e25 for a missing elevation. */
const MAX_ABSOLUTE_ELEVATION_M = 9_000;

/** A `trkpt` as nearly every recorder writes it. `extensions` cannot reach into the next point, and its bound keeps a failed match cheap. */
const PLAIN_TRACK_POINT_PATTERN =
  /<trkpt lat="([-.\d]+)" lon="([-.\d]+)"(?:\s*\/>|>\s*(?:<ele>([-.\d]*)<\/ele>\s*)?(?:<time>[-+:.\w]*<\/time>\s*)?(?:<extensions>(?:[^<]*<(?!\/trkpt>)){1,100}?\/extensions>\s*)?<\/trkpt>)/g;
/** XML forbids this character, so a document's own text does not contain it. */
const FIELD_SEPARATOR = '\u0001';
const PACKED_POINT_TEMPLATE = ['', '$1', '$2', '$3', ''].join(FIELD_SEPARATOR);
/** The three fields, and the text that follows the point. */
const FIELDS_PER_POINT = 4;

/** A route has no times, so none are read. */
export interface GpxPoint extends Position {
  elevationM: number | null;
}

/**
 * Replaces each plain `trkpt` element with a run of text that `parsePoints` reads back.
 * `xml` may be a chunk of a document: an element that it cuts is left to the XML parser.
 * Building three or more XML nodes for every point would otherwise dominate time and memory.
 */
export function packTrackPoints(xml: string): string {
  return xml.replace(PLAIN_TRACK_POINT_PATTERN, PACKED_POINT_TEMPLATE);
}

/** Null unless `text` is a number within ±`limit`. */
function parseBoundedNumber(
  text: string | null | undefined,
  limit: number,
): number | null {
  const value = Number(text);
  const isBlank = value === 0 && !text?.trim();
  return !isBlank && value >= -limit && value <= limit ? value : null;
}

function createPoint(
  latText: string | null,
  lonText: string | null,
  elevationText: string,
): GpxPoint {
  const lat = parseBoundedNumber(latText, 90);
  const lon = parseBoundedNumber(lonText, 180);
  if (lat === null || lon === null) {
    throw new GpxError('unreadable', 'A point has an invalid lat or lon');
  }
  return {
    lat,
    lon,
    elevationM: parseBoundedNumber(elevationText, MAX_ABSOLUTE_ELEVATION_M),
  };
}

/** The points of one child node: those packed in a text node, or the one of a `tagName` element. */
export function parsePoints(
  node: TNode | string,
  tagName: string,
  prefix: string,
): GpxPoint[] {
  if (typeof node === 'string') {
    const fields = node.split(FIELD_SEPARATOR);
    if (fields.length % FIELDS_PER_POINT !== 1) {
      throw new GpxError('unreadable', 'The document contains U+0001');
    }
    const points: GpxPoint[] = [];
    for (let index = 1; index < fields.length; index += FIELDS_PER_POINT) {
      points.push(
        createPoint(fields[index], fields[index + 1], fields[index + 2]),
      );
    }
    return points;
  }
  if (node.tagName !== prefix + tagName) {
    return [];
  }
  const {lat, lon} = node.attributes;
  return [createPoint(lat, lon, getChildValue(node, `${prefix}ele`))];
}
