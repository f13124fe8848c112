import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  read,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {fromByteArray, toByteArray} from 'base64-js';
import uniqueId from 'lodash/uniqueId';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {HOUR_MS} from '../lib/time/durations';
import type {Files, PickedFile, TemporaryFile} from '../services/files';

const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/shared`;
const READ_CHUNK_BYTES = 32_768;
/** Long enough for the receiving app to have read a shared file. */
export const TEMPORARY_FILE_LIFETIME_MS = HOUR_MS;

/** The picker's URI is readable only through a copy, which is removed after `operation`. */
async function withLocalCopy<Result>(
  uri: string,
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    return await operation(path);
  } finally {
    await unlink(path);
  }
}

async function readChunks(
  path: string,
  consume: (chunk: Uint8Array) => boolean,
): Promise<void> {
  for (let position = 0; ; position += READ_CHUNK_BYTES) {
    const chunk = toByteArray(
      await read(path, READ_CHUNK_BYTES, position, 'base64'),
    );
    if (!consume(chunk) || chunk.length < READ_CHUNK_BYTES) {
      return;
    }
  }
}

async function createPickedFile({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  return {
    name: name ?? '',
    // Only Android's document providers omit the size, and their files can be copied twice.
    sizeBytes:
      size ??
      Number((await withLocalCopy(uri, path => BlobUtil.fs.stat(path))).size),
    readChunks: consume =>
      withLocalCopy(uri, path => readChunks(path, consume)),
    readBytes: async () =>
      toByteArray(
        await withLocalCopy(uri, path => BlobUtil.fs.readFile(path, 'base64')),
      ),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // GPX has no media type that document providers agree on.
    const [document] = await pick({type: [types.allFiles], mode: 'import'});
    return await createPickedFile(document);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function createTemporaryFile(
  fileName: string,
  mimeType: string,
): Promise<TemporaryFile> {
  const directory = `${TEMPORARY_DIRECTORY}/${Date.now()}-${uniqueId()}`;
  // A route's name can be part of `fileName`: it must not leave the directory or end the URL.
  const path = `${directory}/${fileName.replace(/[/\\%#?:]/g, '-')}`;
  await mkdir(directory);
  await writeFile(path, '');
  let isReadByAnotherApp = false;
  return {
    append: chunk =>
      typeof chunk === 'string'
        ? appendFile(path, chunk, 'utf8')
        : appendFile(path, fromByteArray(chunk), 'base64'),
    async share() {
      const {success} = await Share.open({
        url: `file://${encodeURI(path)}`,
        type: mimeType,
        failOnCancel: false,
      });
      // Android's sheet closes when an app is chosen, before that app has read the file.
      isReadByAnotherApp ||= success && Platform.OS === 'android';
    },
    async remove() {
      if (!isReadByAnotherApp && (await exists(directory))) {
        await unlink(directory);
      }
    },
  };
}

/** Removes what an interrupted export or a share on Android left behind. */
export async function removeExpiredTemporaryFiles(): Promise<void> {
  if (!(await exists(TEMPORARY_DIRECTORY))) {
    return;
  }
  for (const {name, path} of await readDir(TEMPORARY_DIRECTORY)) {
    const createdAtMs = Number.parseInt(name, 10);
    if (Date.now() - createdAtMs > TEMPORARY_FILE_LIFETIME_MS) {
      await unlink(path);
    }
  }
}

export const files: Files = {pickFile, createTemporaryFile};
