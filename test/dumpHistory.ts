import type {SyncHarness} from './openSyncHarness';

/** Everything that the history's methods return, for comparing two databases. */
export async function dumpHistory({
  history,
  listAllMetrics,
}: SyncHarness): Promise<unknown> {
  const metrics = await listAllMetrics();
  const workouts = await history.listWorkoutSummaries();
  return {
    metrics,
    days: await Promise.all(metrics.map(day => history.getDayDetail(day.date))),
    workouts: await Promise.all(
      workouts.map(workout => history.getWorkoutDetail(workout.id)),
    ),
    readings: await history.listBloodPressureRecords(),
    extent: await history.getExtent(),
  };
}
