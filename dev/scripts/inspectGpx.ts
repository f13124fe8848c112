import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {i18n} from '../../src/i18n';
import {GpxError} from '../../src/lib/gpx/gpxError';
import {
  MAX_GPX_FILE_SIZE_MB,
  readGpxParts,
} from '../../src/lib/gpx/readGpxParts';

/** Prints the part that the app imports by default. */
async function inspectGpx(gpxPath: string): Promise<void> {
  const [part] = await readGpxParts({
    name: path.basename(gpxPath),
    sizeBytes: (await stat(gpxPath)).size,
    readBytes: () => readFile(gpxPath),
  });
  console.log(
    JSON.stringify({
      name: part.name,
      pointCount: part.points.length,
      distanceM: Number(part.distanceM.toFixed(1)),
    }),
  );
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (filePath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run inspect:gpx -- FILE');
  process.exitCode = 2;
} else {
  inspectGpx(filePath).catch((error: Error) => {
    console.error(
      error instanceof GpxError
        ? i18n.t(`errors.${error.code}.title`, {
            ns: 'gpx',
            maxSizeMb: MAX_GPX_FILE_SIZE_MB,
          })
        : error.message,
    );
    process.exitCode = 1;
  });
}
