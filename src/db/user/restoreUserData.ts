import uniqBy from 'lodash/uniqBy';
import type {Backup} from '../../lib/export/backup';
import type {Database} from '../database';
import {insertReadingTag, listReadingTags} from './bloodPressureTagRepository';
import {listRouteSummaries, saveRoute} from './routeRepository';

export interface RestoredCounts {
  routeCount: number;
  tagCount: number;
}

/**
 * Adds what is missing, all or nothing. A route that is already stored keeps its present name and line.
 * If `beforeCommit` rejects, nothing is added.
 */
export function restoreUserData(
  database: Database,
  {routes, bloodPressureTags}: Backup,
  beforeCommit: () => Promise<void>,
): Promise<RestoredCounts> {
  return database.runTransaction(async connection => {
    const transaction: Database = {
      execute: connection.execute,
      runTransaction: operation => operation(connection),
    };
    const storedRouteIds = new Set(
      (await listRouteSummaries(transaction)).map(route => route.id),
    );
    const storedTagCount = (await listReadingTags(transaction)).length;
    const newRoutes = uniqBy(routes, 'id').filter(
      route => !storedRouteIds.has(route.id),
    );
    for (const route of newRoutes) {
      await saveRoute(transaction, route);
    }
    for (const readingTag of bloodPressureTags) {
      await insertReadingTag(transaction, readingTag);
    }
    const tagCount =
      (await listReadingTags(transaction)).length - storedTagCount;
    await beforeCommit();
    return {routeCount: newRoutes.length, tagCount};
  });
}
