import {
  restoreUserData,
  type RestoredCounts,
} from '../../db/user/restoreUserData';
import {
  BackupError,
  BackupReader,
  type BackupErrorCode,
} from '../../lib/export/backup';
import {baseApi} from '../baseApi';
import {updateSettings} from '../settings/settingsSlice';
import type {AppThunk} from '../storeTypes';

export type BackupImportResult =
  | ({status: 'restored'} & RestoredCounts)
  | {status: 'dismissed'}
  | {status: 'refused'; code: BackupErrorCode | 'failed'};

/** Opens the file picker and restores the routes, tags and settings of a JSON export. */
export function importBackup(): AppThunk<Promise<BackupImportResult>> {
  return async (dispatch, _, {services, databases}) => {
    try {
      const file = await services.files.pickFile();
      if (!file) {
        return {status: 'dismissed'};
      }
      const reader = new BackupReader();
      await file.readChunks(chunk => reader.write(chunk));
      const backup = reader.getBackup();

      const counts = await restoreUserData(databases.user, backup);
      dispatch(baseApi.util.invalidateTags(['Route', 'BloodPressureTag']));
      return (await dispatch(updateSettings(backup.settings)))
        ? {status: 'restored', ...counts}
        : {status: 'refused', code: 'failed'};
    } catch (error) {
      if (error instanceof BackupError) {
        return {status: 'refused', code: error.code};
      }
      services.crashReporter.record(error, 'importBackup');
      return {status: 'refused', code: 'failed'};
    }
  };
}
