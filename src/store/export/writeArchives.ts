import {encodeFit} from '../../lib/export/encodeFit';
import {
  createBloodPressureRow,
  createDayRow,
  createSleepRow,
  createWorkoutRow,
} from '../../lib/export/exportRows';
import {formatCsv} from '../../lib/export/formatCsv';
import {
  generateWorkoutGpx,
  getWorkoutFileStem,
} from '../../lib/export/workoutFiles';
import {generateGpxChunks} from '../../lib/gpx/writeGpx';
import {createGpxTrack, getGpxFileName} from '../../lib/routes/routeGpx';
import {
  listReadings,
  listWorkouts,
  visitRoutes,
  visitWorkouts,
  type ExportContext,
} from './exportContext';
import type {AppendChunk} from './shareFile';
import {writeZip} from './writeZip';

/** A file for each saved route and each workout that has a track. */
export function writeGpxArchive(
  context: ExportContext,
  append: AppendChunk,
): Promise<void> {
  return writeZip(append, async addEntry => {
    await visitRoutes(context, route =>
      addEntry(
        `routes/${getGpxFileName(route.name).replace(/\.gpx$/, '')}`,
        'gpx',
        generateGpxChunks([createGpxTrack(route)]),
      ),
    );
    const workouts = (await listWorkouts(context)).filter(
      workout => workout.overviewPolyline !== null,
    );
    await visitWorkouts(context, workouts, detail =>
      addEntry(
        `workouts/${getWorkoutFileStem(detail.summary)}`,
        'gpx',
        generateWorkoutGpx(detail),
      ),
    );
  });
}

export function writeFitArchive(
  context: ExportContext,
  append: AppendChunk,
): Promise<void> {
  return writeZip(append, async addEntry =>
    visitWorkouts(context, await listWorkouts(context), detail =>
      addEntry(getWorkoutFileStem(detail.summary), 'fit', [encodeFit(detail)]),
    ),
  );
}

/** A table for each record type that has rows. */
export function writeCsvArchive(
  context: ExportContext,
  append: AppendChunk,
): Promise<void> {
  return writeZip(append, async addEntry => {
    const days = await context.history.listDailyMetrics(context.range);
    const tables = Object.entries({
      days: days.map(createDayRow),
      nights: days.flatMap(({date, night}) =>
        night ? [createSleepRow(date, night)] : [],
      ),
      naps: days.flatMap(({date, naps}) =>
        naps.map(nap => createSleepRow(date, nap)),
      ),
      workouts: (await listWorkouts(context)).map(createWorkoutRow),
      'blood-pressure': (await listReadings(context)).map(
        createBloodPressureRow,
      ),
    }).filter(([, rows]) => rows.length > 0);
    for (const [index, [name, rows]] of tables.entries()) {
      await context.reportProgress(index / tables.length);
      await addEntry(name, 'csv', [formatCsv(rows)]);
    }
  });
}
