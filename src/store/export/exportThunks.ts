import {yieldToEventLoop} from '../../lib/async/yieldToEventLoop';
import {encodeFit} from '../../lib/export/encodeFit';
import {
  isExportFormatAvailable,
  MIME_TYPES,
  type ExportFormat,
} from '../../lib/export/exportFormats';
import {createBloodPressureRow} from '../../lib/export/exportRows';
import {formatCsv} from '../../lib/export/formatCsv';
import {createBloodPressurePdf} from '../../lib/export/pdf/createBloodPressurePdf';
import {createHistoryPdf} from '../../lib/export/pdf/createHistoryPdf';
import {
  generateWorkoutGpx,
  getWorkoutFileStem,
} from '../../lib/export/workoutFiles';
import {GPX_MIME_TYPE} from '../../lib/gpx/writeGpx';
import type {DateRange} from '../../models/localDate';
import type {WorkoutDetail} from '../../models/workout';
import {selectFeatureAccess} from '../entitlement/entitlementSelectors';
import {getVisibleHistory} from '../health/getVisibleHistory';
import type {FeatureAccess} from '../../lib/entitlement/featureAccess';
import type {AppThunk} from '../storeTypes';
import {listReadings, listWorkouts, type ExportContext} from './exportContext';
import {
  appendChunks,
  shareFile,
  type AppendChunk,
  type FileDescription,
} from './shareFile';
import {
  writeCsvArchive,
  writeFitArchive,
  writeGpxArchive,
} from './writeArchives';
import {writeJson} from './writeJson';

export type ExportResult = 'shared' | 'cancelled' | 'locked' | 'failed';

export interface ExportControl {
  signal?: AbortSignal;
  onProgress?: (ratio: number) => void;
}

async function writeHistoryPdf(
  context: ExportContext,
  append: AppendChunk,
): Promise<void> {
  const {history, range, preferences} = context;
  await append(
    await createHistoryPdf(
      await history.listDailyMetrics(range),
      await listWorkouts(context),
      range,
      preferences,
    ),
  );
}

const HISTORY_WRITERS = {
  json: {suffix: '', extension: 'json', write: writeJson},
  gpx: {suffix: '-gpx', extension: 'zip', write: writeGpxArchive},
  csv: {suffix: '-csv', extension: 'zip', write: writeCsvArchive},
  fit: {suffix: '-fit', extension: 'zip', write: writeFitArchive},
  pdf: {suffix: '', extension: 'pdf', write: writeHistoryPdf},
} as const;

/** `context.range` is the whole visible history. */
function runExport(
  isAllowed: (access: FeatureAccess) => boolean,
  {signal, onProgress}: ExportControl,
  describeFile: (context: ExportContext) => FileDescription,
): AppThunk<Promise<ExportResult>> {
  return async (_, getState, dependencies) => {
    const {services, databases} = dependencies;
    const state = getState();
    if (!isAllowed(selectFeatureAccess(state))) {
      return 'locked';
    }

    async function reportProgress(ratio: number): Promise<void> {
      onProgress?.(ratio);
      await yieldToEventLoop();
      if (signal?.aborted) {
        throw new Error('Export was cancelled through its signal');
      }
    }

    try {
      const history = getVisibleHistory(state, dependencies);
      const {today} = state.clock;
      const file = describeFile({
        history,
        userDatabase: databases.user,
        settings: state.settings,
        preferences: {
          unitSystem: state.settings.unitSystem,
          uses24HourClock: services.deviceInfo.uses24HourClock,
        },
        range: {
          startDate: (await history.getExtent()).firstDate ?? today,
          endDate: today,
        },
        reportProgress,
      });
      await shareFile(services.files, {
        ...file,
        writeContent: append =>
          file.writeContent(append).then(() => reportProgress(1)),
      });
      return 'shared';
    } catch (error) {
      if (signal?.aborted) {
        return 'cancelled';
      }
      services.crashReporter.record(error, 'export');
      return 'failed';
    }
  };
}

export function exportHistory(
  format: ExportFormat,
  control: ExportControl = {},
): AppThunk<Promise<ExportResult>> {
  const {suffix, extension, write} = HISTORY_WRITERS[format];
  return runExport(
    access => isExportFormatAvailable(format, access),
    control,
    context => ({
      fileName: `wakemile-${context.range.endDate}${suffix}.${extension}`,
      mimeType: MIME_TYPES[extension],
      writeContent: append => write(context, append),
    }),
  );
}

export function exportBloodPressureReport(
  format: 'pdf' | 'csv',
  range: DateRange,
  control: ExportControl = {},
): AppThunk<Promise<ExportResult>> {
  return runExport(
    access => access.reports,
    control,
    context => ({
      fileName: `blood-pressure-${range.startDate}-to-${range.endDate}.${format}`,
      mimeType: MIME_TYPES[format],
      async writeContent(append) {
        const readings = await listReadings({...context, range});
        await append(
          format === 'pdf'
            ? await createBloodPressurePdf(readings, range, context.preferences)
            : formatCsv(readings.map(createBloodPressureRow)),
        );
      },
    }),
  );
}

export function exportWorkout(
  format: 'gpx' | 'fit',
  detail: WorkoutDetail,
): AppThunk<Promise<ExportResult>> {
  return runExport(
    access => isExportFormatAvailable(format, access),
    {},
    () => ({
      fileName: `${getWorkoutFileStem(detail.summary)}.${format}`,
      mimeType: format === 'gpx' ? GPX_MIME_TYPE : MIME_TYPES.fit,
      writeContent: append =>
        appendChunks(
          append,
          format === 'gpx' ? generateWorkoutGpx(detail) : [encodeFit(detail)],
        ),
    }),
  );
}
