import {JSONParser} from '@streamparser/json';
import {z} from 'zod';
import {routeSchema} from '../../models/route';
import {settingsSchema} from '../../models/settings';
import {tagSchema} from '../bloodPressure/tags';

export const EXPORT_FORMAT_NAME = 'wakemile';
export const EXPORT_FORMAT_VERSION = 1;

/** The part of a JSON export that only the app holds. The export writes it first. */
export const backupSchema = z.object({
  format: z.literal(EXPORT_FORMAT_NAME),
  version: z.literal(EXPORT_FORMAT_VERSION),
  settings: settingsSchema.omit({isOnboardingComplete: true}),
  routes: z.array(routeSchema),
  bloodPressureTags: z.array(
    z.object({readingTimeMs: z.number(), tag: tagSchema}),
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
