import chunk from 'lodash/chunk';
import escape from 'lodash/escape';
import type {Position} from '../../../common/schemas/position';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const GPX_HEADER =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<gpx version="1.1" creator="Wakemile" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">\n';
const GPX_FOOTER = '</gpx>\n';

const POINTS_PER_CHUNK = 500;
/** Everything outside the Char production of XML 1.0; no escape exists for these. */
const INVALID_XML_CHARACTERS =
  /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export interface GpxOutputPoint extends Position {
  elevationM?: number | null;
  timeMs?: number | null;
  bpm?: number | null;
}

export interface GpxOutputTrack {
  name: string;
  /** The activity, such as `running`. */
  type?: string;
  points: readonly GpxOutputPoint[];
}

function formatTextElement(tagName: string, text: string): string {
  return `<${tagName}>${escape(text.replace(INVALID_XML_CHARACTERS, ''))}</${tagName}>`;
}

function formatPoint({
  lat,
  lon,
  elevationM,
  timeMs,
  bpm,
}: GpxOutputPoint): string {
  const elevation =
    elevationM == null ? '' : `<ele>${elevationM.toFixed(1)}</ele>`;
  const time =
    timeMs == null ? '' : `<time>${new Date(timeMs).toISOString()}</time>`;
  const heartRate =
    bpm == null
      ? ''
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${Math.round(bpm)}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${elevation}${time}${heartRate}</trkpt>\n`;
}

function* generateTrackChunks({
  name,
  type,
  points,
}: GpxOutputTrack): Generator<string> {
  yield `<trk>${formatTextElement('name', name)}${type ? formatTextElement('type', type) : ''}<trkseg>\n`;
  for (const batch of chunk(points, POINTS_PER_CHUNK)) {
    yield batch.map(formatPoint).join('');
  }
  yield '</trkseg></trk>\n';
}

/** A GPX 1.1 document in chunks of bounded size. */
export function* generateGpxChunks(
  tracks: Iterable<GpxOutputTrack>,
): Generator<string> {
  yield GPX_HEADER;
  for (const track of tracks) {
    yield* generateTrackChunks(track);
  }
  yield GPX_FOOTER;
}
