import {
  decodePolyline,
  encodePolyline,
} from '../../../common/geometry/polyline';
import {simplifyPositions} from '../../../common/geometry/simplify';
import {
  routeNameSchema,
  routeSchema,
  type Route,
  type RouteSummary,
} from '../../models/route';
import type {SqlConnection} from '../../services/storage';
import type {Database} from '../database';

type SqlExecutor = Pick<SqlConnection, 'execute'>;

/** A thumbnail resolves no detail below this share of the route's length. */
const OVERVIEW_TOLERANCE_RATIO = 0.001;

const IDENTITY_COLUMNS =
  'id, name, route_type AS routeType, sport, created_at_ms AS createdAtMs';

export type SaveRouteResult = 'saved' | 'drawnRouteLimitReached';

function createOverviewPolyline({polyline, distanceM}: Route): string {
  return encodePolyline(
    simplifyPositions(
      decodePolyline(polyline),
      distanceM * OVERVIEW_TOLERANCE_RATIO,
    ),
  );
}

export async function countDrawnRoutes(executor: SqlExecutor): Promise<number> {
  const [{routeCount}] = await executor.execute<{routeCount: number}>(
    "SELECT COUNT(*) AS routeCount FROM routes WHERE route_type = 'drawn'",
  );
  return routeCount;
}

async function hasRoute(
  executor: SqlExecutor,
  routeId: string,
): Promise<boolean> {
  const rows = await executor.execute('SELECT 1 FROM routes WHERE id = ?', [
    routeId,
  ]);
  return rows.length > 0;
}

/** Inserts `route`, or replaces the route that has its id. `maxDrawnRouteCount` limits insertions only. */
export async function saveRoute(
  database: Database,
  route: Route,
  maxDrawnRouteCount: number = Infinity,
): Promise<SaveRouteResult> {
  const {id, name, routeType, sport, createdAtMs, ...path} =
    routeSchema.parse(route);
  const overviewPolyline = createOverviewPolyline(route);
  return database.runTransaction(async connection => {
    const isNewDrawnRoute =
      routeType === 'drawn' && !(await hasRoute(connection, id));
    if (
      isNewDrawnRoute &&
      (await countDrawnRoutes(connection)) >= maxDrawnRouteCount
    ) {
      return 'drawnRouteLimitReached';
    }
    await connection.execute(
      `INSERT OR REPLACE INTO routes (
        id, name, route_type, sport, created_at_ms,
        distance_m, elevation_gain_m, overview_polyline, path_json
      ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        id,
        name,
        routeType,
        sport,
        createdAtMs,
        path.distanceM,
        path.elevationGainM,
        overviewPolyline,
        JSON.stringify(path),
      ],
    );
    return 'saved';
  });
}

/** Newest first. */
export function listRouteSummaries(
  database: Database,
): Promise<RouteSummary[]> {
  return database.execute<RouteSummary>(
    `SELECT ${IDENTITY_COLUMNS}, distance_m AS distanceM,
      elevation_gain_m AS elevationGainM, overview_polyline AS overviewPolyline
    FROM routes ORDER BY created_at_ms DESC, rowid DESC`,
  );
}

export async function getRoute(
  database: Database,
  routeId: string,
): Promise<Route | null> {
  const [row] = await database.execute<{pathJson: string}>(
    `SELECT ${IDENTITY_COLUMNS}, path_json AS pathJson FROM routes WHERE id = ?`,
    [routeId],
  );
  if (!row) {
    return null;
  }
  const {pathJson, ...identity} = row;
  return routeSchema.parse({...JSON.parse(pathJson), ...identity});
}

export async function renameRoute(
  database: Database,
  routeId: string,
  name: string,
): Promise<void> {
  await database.execute('UPDATE routes SET name = ? WHERE id = ?', [
    routeNameSchema.parse(name),
    routeId,
  ]);
}

export async function deleteRoute(
  database: Database,
  routeId: string,
): Promise<void> {
  await database.execute('DELETE FROM routes WHERE id = ?', [routeId]);
}
