import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {existsSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {
  files,
  removeExpiredTemporaryFiles,
  TEMPORARY_FILE_LIFETIME_MS,
} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  return {
    CachesDirectoryPath: fs.mkdtempSync(
      `${require('node:os').tmpdir()}/wakemile cache `,
    ),
    appendFile: fs.promises.appendFile,
    writeFile: fs.promises.writeFile,
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, {recursive: true}),
    unlink: path => fs.promises.rm(path, {recursive: true}),
    readDir: async path =>
      fs.readdirSync(path).map(name => ({name, path: `${path}/${name}`})),
  };
});
jest.mock('react-native-blob-util', () => ({fs: require('node:fs').promises}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {allFiles: '*/*'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

const {CachesDirectoryPath} = jest.requireMock('@dr.pogodin/react-native-fs');

afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(CachesDirectoryPath, {recursive: true}));

describe('the picker', () => {
  const copyPath = `${CachesDirectoryPath}/picked`;
  const bytes = Uint8Array.of(0xff, 0xfe, 60, 0);

  beforeEach(() => {
    jest
      .mocked(pick)
      .mockResolvedValue([
        {uri: 'content://documents/1', name: 'loop.gpx', size: 4},
      ]);
    jest
      .mocked(keepLocalCopy)
      .mockReset()
      .mockImplementation(async () => {
        writeFileSync(copyPath, bytes);
        return [{status: 'success', localUri: pathToFileURL(copyPath).href}];
      });
  });

  test('reports the size without copying, so that a huge file is refused quickly', async () => {
    expect(await files.pickFile()).toMatchObject({
      name: 'loop.gpx',
      sizeBytes: 4,
    });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('measures a file whose provider gives no size', async () => {
    jest
      .mocked(pick)
      .mockResolvedValue([
        {uri: 'content://documents/1', name: null, size: null},
      ]);
    expect(await files.pickFile()).toMatchObject({sizeBytes: 4});
  });

  test('reads the exact bytes and removes its copy', async () => {
    expect(await (await files.pickFile()).readBytes()).toEqual(bytes);
    expect(existsSync(copyPath)).toBe(false);
  });

  test('resolves to null when dismissed', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await files.pickFile()).toBeNull();
  });

  test('rejects when the copy fails', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'error', copyError: 'No space left'}]);
    await expect((await files.pickFile()).readBytes()).rejects.toThrow(
      'No space left',
    );
  });
});

describe('a temporary file', () => {
  async function shareFile(fileName, chunks, success = true) {
    jest.mocked(Share.open).mockReset().mockResolvedValue({success});
    const file = await files.createTemporaryFile(fileName, 'text/csv');
    for (const chunk of chunks) {
      await file.append(chunk);
    }
    await file.share();
    return {
      file,
      path: fileURLToPath(jest.mocked(Share.open).mock.calls[0][0].url),
    };
  }

  test('joins text and byte chunks', async () => {
    const {path} = await shareFile('export.csv', [
      'Zürich,',
      Uint8Array.of(48, 49, 50, 51).subarray(1, 3),
    ]);
    expect(readFileSync(path, 'utf8')).toBe('Zürich,12');
  });

  test('stays in its directory whatever its name', async () => {
    const {path} = await shareFile('../100% #1?.gpx', []);
    expect(path).toMatch(/\/shared\/[\d-]+\/\.\.-100- -1-\.gpx$/);
    expect(existsSync(path)).toBe(true);
  });

  test('is removed after the sheet is dismissed', async () => {
    const {file, path} = await shareFile('export.csv', [], false);
    await file.remove();
    expect(existsSync(path)).toBe(false);
  });

  test('outlives a completed share only on Android, where the receiver reads it later', async () => {
    const {file, path} = await shareFile('export.csv', []);
    await file.remove();
    expect(existsSync(path)).toBe(Platform.OS === 'android');
  });

  test('is swept only once it has expired', async () => {
    const {path} = await shareFile('export.csv', []);
    await removeExpiredTemporaryFiles();
    expect(existsSync(path)).toBe(true);
    const expiryMs = Date.now() + TEMPORARY_FILE_LIFETIME_MS + 1;
    jest.spyOn(Date, 'now').mockReturnValue(expiryMs);
    await removeExpiredTemporaryFiles();
    expect(existsSync(path)).toBe(false);
  });
});
