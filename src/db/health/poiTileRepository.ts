import type {PointOfInterest} from '../../../common/schemas/pois';
import type {Database} from '../database';

/** Cached tiles show which regions the user has been to, so they are kept in the health database. */
export interface CachedPoiTile {
  fetchedAtMs: number;
  pois: PointOfInterest[];
}

export async function getPoiTile(
  database: Database,
  tileKey: string,
): Promise<CachedPoiTile | null> {
  const [row] = await database.execute<{fetchedAtMs: number; poisJson: string}>(
    'SELECT fetched_at_ms AS fetchedAtMs, pois_json AS poisJson FROM poi_tiles WHERE tile_key = ?',
    [tileKey],
  );
  return row
    ? {fetchedAtMs: row.fetchedAtMs, pois: JSON.parse(row.poisJson)}
    : null;
}

export async function savePoiTile(
  database: Database,
  tileKey: string,
  {fetchedAtMs, pois}: CachedPoiTile,
): Promise<void> {
  await database.execute(
    'INSERT OR REPLACE INTO poi_tiles (tile_key, fetched_at_ms, pois_json) VALUES (?, ?, ?)',
    [tileKey, fetchedAtMs, JSON.stringify(pois)],
  );
}
