import {toByteArray} from 'base64-js';
import type {RecapFileFormat} from '../../lib/recap/protocol';
import {appendChunks, shareFile} from '../export/shareFile';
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
      await shareFile(services.files, {
        fileName: `${fileStem}.${format}`,
        mimeType: MIME_TYPES[format],
        writeContent: append =>
          appendChunks(append, base64Chunks.map(toByteArray)),
      });
      return true;
    } catch (error) {
      services.crashReporter.record(error, 'shareRecapFile');
      return false;
    }
  };
}
