import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import pLimit from 'p-limit';
import {useEffect, useMemo, useState} from 'react';
import {getTileAt, getTileKey, listTiles} from '../../../common/geometry/tiles';
import {
  MAX_ZOOM_BY_LAYER,
  MIN_MAP_TILE_ZOOM,
} from '../../../common/schemas/mapTiles';
import type {TileCoordinate} from '../../../common/schemas/position';
import {ApiError} from '../../../src/api/apiError';
import type {FunctionsClient} from '../../../src/api/functionsClient';
import {getMapTile} from '../../../src/api/mapTiles/getMapTile';
import {useAppSelector} from '../../../src/hooks/useAppStore';
import {useServices} from '../../../src/services/ServicesContext';
import {selectIsOnline} from '../../../src/store/connectivity/connectivitySlice';
import {decodeTile, type DecodedTile} from './decodeTile';
import type {Viewport} from './viewport';

/** The Functions emulator starts a process for each concurrent request. */
const limitConcurrency = pLimit(2);
const tileCache = new Map<string, DecodedTile>();
const pendingRequests = new Map<string, Promise<void>>();

/** The tiles in view, each 512 to 1,024 points wide, the central one first. */
function listVisibleTiles(viewport: Viewport): TileCoordinate[] {
  const {center, zoom} = viewport.camera;
  if (zoom < MIN_MAP_TILE_ZOOM || viewport.size.width === 0) {
    return [];
  }
  const tileZoom = clamp(
    Math.floor(zoom) - 1,
    MIN_MAP_TILE_ZOOM,
    MAX_ZOOM_BY_LAYER.vector,
  );
  const centerTile = getTileAt(center, tileZoom);
  return sortBy(listTiles(viewport.getVisibleBounds(), tileZoom), ({x, y}) =>
    Math.hypot(x - centerTile.x, y - centerTile.y),
  );
}

/** A tile that fails stays blank, and is requested again when the visible tiles change. */
async function fetchTile(
  client: FunctionsClient,
  tile: TileCoordinate,
): Promise<void> {
  try {
    tileCache.set(
      getTileKey(tile),
      decodeTile(tile, await getMapTile(client, {tile, layer: 'vector'})),
    );
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.code === 'outOfRange') {
      tileCache.set(getTileKey(tile), decodeTile(tile, ''));
    }
  }
}

async function loadTile(
  client: FunctionsClient,
  tile: TileCoordinate,
): Promise<void> {
  const key = getTileKey(tile);
  if (!tileCache.has(key) && !pendingRequests.has(key)) {
    pendingRequests.set(
      key,
      fetchTile(client, tile).finally(() => pendingRequests.delete(key)),
    );
  }
  await pendingRequests.get(key);
}

export function useVisibleTiles(viewport: Viewport): {
  tiles: DecodedTile[];
  isLoading: boolean;
} {
  const {functionsClient} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [progress, setProgress] = useState({tilesJson: '', remainingCount: 0});
  // Serialised, so that a camera move within the same tiles restarts nothing.
  const tilesJson = JSON.stringify(listVisibleTiles(viewport));
  const coordinates = useMemo(
    () => JSON.parse(tilesJson) as TileCoordinate[],
    [tilesJson],
  );

  useEffect(() => {
    let isCurrent = true;
    let remainingCount = coordinates.length;
    for (const tile of coordinates) {
      void limitConcurrency(async () => {
        if (isCurrent) {
          await loadTile(functionsClient, tile);
        }
        if (isCurrent) {
          setProgress({tilesJson, remainingCount: --remainingCount});
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [functionsClient, coordinates, tilesJson, isOnline]);

  return useMemo(
    () => ({
      tiles: coordinates.flatMap(tile => tileCache.get(getTileKey(tile)) ?? []),
      isLoading:
        coordinates.length > 0 &&
        (progress.tilesJson !== tilesJson || progress.remainingCount > 0),
    }),
    [coordinates, tilesJson, progress],
  );
}
