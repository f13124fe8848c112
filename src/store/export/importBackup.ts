import {
  restoreUserData,
  type RestoredCounts,
} from '../../db/user/restoreUserData';
import {
  BackupError,
  BackupReader,
  type Backup,
  type BackupErrorCode,
} from '../../lib/export/backup';
import {baseApi} from '../baseApi';
import {updateSettings} from '../settings/settingsSlice';
import type {AppThunk} from '../storeTypes';

export type BackupImportResult =
  | ({status: 'restored'} & RestoredCounts)
  | {status: 'dismissed'}
  | {status: 'refused'; code: BackupErrorCode | 'failed'};

/** A file never turns diagnostics on for a user who turned them off. */
function restoreSettings({settings}: Backup): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isDiagnosticsEnabled =
      settings.isDiagnosticsEnabled && getState().settings.isDiagnosticsEnabled;
    if (
      !(await dispatch(updateSettings({...settings, isDiagnosticsEnabled})))
    ) {
      throw new Error('The settings of the backup were not stored');
    }
  };
}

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

      const counts = await restoreUserData(databases.user, backup, () =>
        dispatch(restoreSettings(backup)),
      );
      dispatch(baseApi.util.invalidateTags(['Route', 'BloodPressureTag']));
      return {status: 'restored', ...counts};
    } catch (error) {
      if (error instanceof BackupError) {
        return {status: 'refused', code: error.code};
      }
      services.crashReporter.record(error, 'importBackup');
      return {status: 'refused', code: 'failed'};
    }
  };
}
