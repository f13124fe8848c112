import {prepareRecordWrite} from '../../db/health/writeRecords';
import type {AppThunk} from '../storeTypes';
import {runHealthTask} from './healthTasks';
import {updateMetrics} from './sync/updateMetrics';

/** `unavailable`: the user declined, or the store has no route. */
export type TrackImportResult = 'imported' | 'unavailable' | 'failed';

/** Asks for consent to the route of a workout whose record has `isTrackConsentRequired`, and stores it. */
export function importWorkoutTrack(
  workoutId: string,
): AppThunk<Promise<TrackImportResult>> {
  return async (dispatch, _, {services}) => {
    try {
      const record = await services.healthSource.requestWorkoutTrack(workoutId);
      if (!record?.track?.length) {
        return 'unavailable';
      }
      await dispatch(
        runHealthTask(async context => {
          const {database, clock, yieldToUi} = context;
          const batch = {
            records: [record],
            deletedIds: [],
            replacedInterval: null,
          };
          await database.runTransaction(
            await prepareRecordWrite(
              database,
              'workouts',
              batch,
              clock.getNowMs(),
              yieldToUi,
            ),
          );
          await updateMetrics(context);
          context.onHistoryChange();
        }),
      );
      return 'imported';
    } catch (error) {
      services.crashReporter.record(error, 'importWorkoutTrack');
      return 'failed';
    }
  };
}
