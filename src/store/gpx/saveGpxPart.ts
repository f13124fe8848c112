import {nanoid} from '@reduxjs/toolkit';
import {createRoutePath} from '../../lib/gpx/createRoutePath';
import type {GpxPart} from '../../lib/gpx/readGpxParts';
import {routesApi} from '../routes/routesApi';
import type {AppThunk} from '../storeTypes';

/** Resolves to the id of the stored route. Rejects if storage fails. */
export function saveGpxPart({
  name,
  points,
  sport,
}: GpxPart): AppThunk<Promise<string>> {
  return async (dispatch, _, {services}) => {
    const id = nanoid();
    await dispatch(
      routesApi.endpoints.saveRoute.initiate(
        {
          ...createRoutePath(points),
          id,
          name,
          routeType: 'gpx',
          sport,
          createdAtMs: services.clock.getNowMs(),
        },
        {track: false},
      ),
    ).unwrap();
    return id;
  };
}
