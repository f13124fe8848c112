import {strToU8, Zip, ZipDeflate} from 'fflate';
import {appendChunks, type AppendChunk} from './shareFile';

export type AddZipEntry = (
  pathStem: string,
  extension: string,
  chunks: Iterable<string | Uint8Array>,
) => Promise<void>;

/** Streams a ZIP archive to `append`. An entry whose path is taken gets a numbered one. */
export async function writeZip(
  append: AppendChunk,
  writeEntries: (addEntry: AddZipEntry) => Promise<void>,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  const usedPaths = new Set<string>();
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });
  const flushChunks = (): Promise<void> =>
    appendChunks(append, pendingChunks.splice(0));

  function reservePath(pathStem: string, extension: string): string {
    let path = `${pathStem}.${extension}`;
    // Compared in lower case, as most desktop file systems do.
    for (let copyNumber = 2; usedPaths.has(path.toLowerCase()); copyNumber++) {
      path = `${pathStem} ${copyNumber}.${extension}`;
    }
    usedPaths.add(path.toLowerCase());
    return path;
  }

  await writeEntries(async (pathStem, extension, chunks) => {
    const entry = new ZipDeflate(reservePath(pathStem, extension), {level: 1});
    zip.add(entry);
    for (const chunk of chunks) {
      entry.push(typeof chunk === 'string' ? strToU8(chunk) : chunk);
      await flushChunks();
    }
    entry.push(new Uint8Array(), true);
    await flushChunks();
  });
  zip.end();
  await flushChunks();
}
