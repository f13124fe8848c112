import {toByteArray} from 'base64-js';
import type {RecapFileFormat} from '../../lib/recap/protocol';
import type {AppThunk} from '../storeTypes';

const MIME_TYPES: Record<RecapFileFormat, string> = {
  mp4: 'video/mp4',
  png: 'image/png',
};

export interface EncodedRecap {
  format: RecapFileFormat;
  base64Chunks: string[];
}

/** Writes `recap` to a temporary file and opens the share sheet. Resolves to false on failure. */
export function shareRecapFile(
  {format, base64Chunks}: EncodedRecap,
  fileStem: string,
): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {services}) => {
    try {
      const file = await services.files.createTemporaryFile(
        `${fileStem}.${format}`,
        MIME_TYPES[format],
      );
      try {
        for (const chunk of base64Chunks) {
          await file.append(toByteArray(chunk));
        }
        await file.share();
      } finally {
        await file.remove();
      }
      return true;
    } catch (error) {
      services.crashReporter.record(error, 'shareRecapFile');
      return false;
    }
  };
}
