import path from 'node:path';

export function getDataPath(...segments: string[]): string {
  const dataDirectory = process.env.WAKEMILE_DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new Error(
      'WAKEMILE_DATA_DIRECTORY must name the reference data directory',
    );
  }
  return path.resolve(dataDirectory, ...segments);
}
