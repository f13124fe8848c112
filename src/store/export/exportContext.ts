import type {HealthHistory} from '../../db/health/healthHistory';
import type {Database} from '../../db/database';
import {listReadingTags} from '../../db/user/bloodPressureTagRepository';
import {getRoute, listRouteSummaries} from '../../db/user/routeRepository';
import {
  attachTags,
  type BloodPressureReading,
} from '../../lib/bloodPressure/tags';
import type {FormatPreferences} from '../../lib/format/createFormatter';
import type {DateRange} from '../../models/localDate';
import type {Route} from '../../models/route';
import type {Settings} from '../../models/settings';
import type {WorkoutDetail, WorkoutSummary} from '../../models/workout';

export interface ExportContext {
  history: HealthHistory;
  userDatabase: Database;
  settings: Settings;
  preferences: FormatPreferences;
  range: DateRange;
  /** Reports progress from 0 to 1 and yields to the event loop. Rejects once the export is cancelled. */
  reportProgress(ratio: number): Promise<void>;
}

/** Oldest first. */
export async function listWorkouts({
  history,
  range,
}: ExportContext): Promise<WorkoutSummary[]> {
  return (await history.listWorkoutSummaries(range)).reverse();
}

/** Oldest first. */
export async function listReadings({
  history,
  userDatabase,
  range,
}: ExportContext): Promise<BloodPressureReading[]> {
  return attachTags(
    await history.listBloodPressureRecords(range),
    await listReadingTags(userDatabase),
  ).reverse();
}

/** Loads each workout after `visit` has finished with the one before, so that memory holds one workout's samples. */
export async function visitWorkouts(
  context: ExportContext,
  workouts: readonly WorkoutSummary[],
  visit: (detail: WorkoutDetail) => Promise<void>,
): Promise<void> {
  for (const [index, {id}] of workouts.entries()) {
    // A sync may have deleted the workout since it was listed.
    const detail = await context.history.getWorkoutDetail(id);
    if (detail) {
      await visit(detail);
    }
    await context.reportProgress((index + 1) / workouts.length);
  }
}

export async function visitRoutes(
  {userDatabase}: ExportContext,
  visit: (route: Route) => Promise<void>,
): Promise<void> {
  for (const {id} of (await listRouteSummaries(userDatabase)).reverse()) {
    const route = await getRoute(userDatabase, id);
    if (route) {
      await visit(route);
    }
  }
}
