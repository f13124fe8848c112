import {existsSync, mkdirSync, mkdtempSync, renameSync, rmSync} from 'node:fs';
import path from 'node:path';

/** Has `writeContents` fill a staging directory, which replaces `directory` only if it returns. */
export function replaceDirectory(
  directory: string,
  writeContents: (stagingDirectory: string) => void,
): void {
  const parentDirectory = path.dirname(directory);
  mkdirSync(parentDirectory, {recursive: true});
  // On the same file system as `directory`, so that the renames are atomic.
  const temporaryDirectory = mkdtempSync(path.join(parentDirectory, '.build-'));
  const stagingDirectory = path.join(temporaryDirectory, 'next');
  try {
    mkdirSync(stagingDirectory);
    writeContents(stagingDirectory);
    if (existsSync(directory)) {
      renameSync(directory, path.join(temporaryDirectory, 'previous'));
    }
    renameSync(stagingDirectory, directory);
  } finally {
    rmSync(temporaryDirectory, {recursive: true, force: true});
  }
}
