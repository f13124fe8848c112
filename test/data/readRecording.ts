import {readFileSync} from 'node:fs';
import {DOMParser} from '@xmldom/xmldom';
import {parseGpx} from '../../src/lib/gpx/parseGpx';
import type {TrackPoint} from '../../src/models/healthRecords';
import {getDataPath} from './dataDirectory';

/** Every point of a recorded GPX file with its time, which the app's importer does not read. */
export async function readRecording(fileName: string): Promise<TrackPoint[]> {
  const bytes = readFileSync(getDataPath('gpx', fileName));
  const document = new DOMParser().parseFromString(
    new TextDecoder().decode(bytes),
    'text/xml',
  );
  const timesMs = Array.from(
    document.getElementsByTagNameNS('*', 'trkpt'),
    element =>
      Date.parse(
        element.getElementsByTagNameNS('*', 'time')[0]?.textContent ?? '',
      ),
  );
  const points = (await parseGpx(bytes)).segments.flatMap(
    segment => segment.points,
  );
  return points.map((point, index) => ({...point, timeMs: timesMs[index]}));
}
