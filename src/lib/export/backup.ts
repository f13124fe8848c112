import {JSONParser} from '@streamparser/json';
import {z} from 'zod';
import {getPathLengthM} from '../../../common/geometry/distance';
import {decodePolyline} from '../../../common/geometry/polyline';
import {routeSchema, type Route} from '../../models/route';
import {settingsSchema} from '../../models/settings';
import {tagSchema} from '../bloodPressure/tags';

export const EXPORT_FORMAT_NAME = 'wakemile';
export const EXPORT_FORMAT_VERSION = 1;

/** `distanceM` and the line's length differ by rounding only, which stays far below this plus the length. */
const LENGTH_TOLERANCE_M = 100;
const MAX_DATE_MS = 8.64e15;

const timeSchema = z.number().min(0).max(MAX_DATE_MS);

/** What the map, the elevation chart and guidance assume of a route that the app itself made. */
function hasUsableGeometry({
  polyline,
  distanceM,
  elevationProfileM,
}: Route): boolean {
  const positions = decodePolyline(polyline);
  const lengthM = getPathLengthM(positions);
  return (
    positions.length >= 2 &&
    positions.every(
      ({lat, lon}) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
    ) &&
    distanceM > 0 &&
    Math.abs(distanceM - lengthM) <= lengthM + LENGTH_TOLERANCE_M &&
    (elevationProfileM === null || elevationProfileM.length >= 2)
  );
}

/** The part of a JSON export that only the app holds. The export writes it first. */
const backupSchema = z.object({
  format: z.literal(EXPORT_FORMAT_NAME),
  version: z.literal(EXPORT_FORMAT_VERSION),
  settings: settingsSchema.omit({isOnboardingComplete: true}),
  routes: z.array(
    routeSchema.extend({createdAtMs: timeSchema}).refine(hasUsableGeometry),
  ),
  bloodPressureTags: z.array(
    z.object({readingTimeMs: timeSchema, tag: tagSchema}),
  ),
});
export type Backup = z.infer<typeof backupSchema>;

const BACKUP_KEYS = backupSchema.keyof().options;

export type BackupErrorCode = 'notAnExport' | 'newerVersion' | 'damaged';

export class BackupError extends Error {
  override name = 'BackupError';

  constructor(readonly code: BackupErrorCode) {
    super(`Backup file was refused with code ${code}`);
  }
}

/** Reads the backup from a JSON export in chunks, without parsing the health history that follows it. */
export class BackupReader {
  private readonly fields: Record<string, unknown> = {};
  private readonly parser = new JSONParser({
    paths: BACKUP_KEYS.map(key => `$.${key}`),
    keepStack: false,
  });
  private hasSyntaxError = false;

  constructor() {
    this.parser.onValue = ({key, value}) => {
      this.fields[String(key)] = value;
    };
    this.parser.onError = () => {
      this.hasSyntaxError = true;
    };
  }

  /** Returns true while more input is needed. */
  write(chunk: Uint8Array): boolean {
    this.parser.write(chunk);
    return (
      !this.hasSyntaxError && BACKUP_KEYS.some(key => !(key in this.fields))
    );
  }

  getBackup(): Backup {
    const {format, version} = this.fields;
    if (format !== EXPORT_FORMAT_NAME) {
      throw new BackupError('notAnExport');
    }
    if (typeof version === 'number' && version > EXPORT_FORMAT_VERSION) {
      throw new BackupError('newerVersion');
    }
    const parsed = backupSchema.safeParse(this.fields);
    if (!parsed.success) {
      throw new BackupError('damaged');
    }
    return parsed.data;
  }
}
