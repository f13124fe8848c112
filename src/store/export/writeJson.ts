import omit from 'lodash/omit';
import {listReadingTags} from '../../db/user/bloodPressureTagRepository';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
} from '../../lib/export/backup';
import {
  createBloodPressureRow,
  createDayRow,
  createSleepRow,
  formatIsoTime,
} from '../../lib/export/exportRows';
import {createWorkoutJson} from '../../lib/export/workoutJson';
import type {DailyMetrics} from '../../models/dailyMetrics';
import {
  listReadings,
  listWorkouts,
  visitRoutes,
  visitWorkouts,
  type ExportContext,
} from './exportContext';
import type {AppendChunk} from './shareFile';

/** The share of the progress bar that the nights take; the workouts take the rest. */
const NIGHTS_PROGRESS_RATIO = 0.2;

type AppendItem = (item: unknown) => Promise<void>;

async function appendArray(
  append: AppendChunk,
  key: string,
  writeItems: (appendItem: AppendItem) => Promise<void>,
): Promise<void> {
  let separator = '';
  await append(`,\n"${key}":[`);
  await writeItems(async item => {
    await append(`${separator}\n${JSON.stringify(item)}`);
    separator = ',';
  });
  await append(']');
}

async function writeNights(
  {history, reportProgress}: ExportContext,
  days: readonly DailyMetrics[],
  appendItem: AppendItem,
): Promise<void> {
  for (const [index, {date, night}] of days.entries()) {
    if (night) {
      const segments = (await history.getDayDetail(date))?.sleepSegments ?? [];
      const stages = segments.map(({stage, startMs, endMs}) => ({
        stage,
        start: formatIsoTime(startMs, night.utcOffsetMin),
        end: formatIsoTime(endMs, night.utcOffsetMin),
      }));
      await appendItem({...createSleepRow(date, night), stages});
      await reportProgress((NIGHTS_PROGRESS_RATIO * index) / days.length);
    }
  }
}

/** The format is described in docs/export.md. */
export async function writeJson(
  context: ExportContext,
  append: AppendChunk,
): Promise<void> {
  const {history, userDatabase, settings, range, reportProgress} = context;
  const appendField = (key: string, value: unknown): Promise<void> =>
    append(`,\n"${key}":${JSON.stringify(value)}`);

  await append(
    `{"format":"${EXPORT_FORMAT_NAME}","version":${EXPORT_FORMAT_VERSION}`,
  );
  await appendField('settings', omit(settings, 'isOnboardingComplete'));
  await appendArray(append, 'routes', appendItem =>
    visitRoutes(context, appendItem),
  );
  await appendField('bloodPressureTags', await listReadingTags(userDatabase));

  const days = await history.listDailyMetrics(range);
  await appendField('range', range);
  await appendField('days', days.map(createDayRow));
  await appendField(
    'bloodPressureReadings',
    (await listReadings(context)).map(reading => ({
      ...createBloodPressureRow(reading),
      tags: reading.tags,
    })),
  );
  await appendField(
    'naps',
    days.flatMap(day => day.naps.map(nap => createSleepRow(day.date, nap))),
  );
  await appendArray(append, 'nights', appendItem =>
    writeNights(context, days, appendItem),
  );

  const workouts = await listWorkouts(context);
  const workoutContext = {
    ...context,
    reportProgress: (ratio: number) =>
      reportProgress(
        NIGHTS_PROGRESS_RATIO + (1 - NIGHTS_PROGRESS_RATIO) * ratio,
      ),
  };
  await appendArray(append, 'workouts', appendItem =>
    visitWorkouts(workoutContext, workouts, detail =>
      appendItem(createWorkoutJson(detail)),
    ),
  );
  await append('}\n');
}
