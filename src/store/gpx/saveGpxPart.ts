import {nanoid} from '@reduxjs/toolkit';
import {yieldToEventLoop} from '../../lib/async/yieldToEventLoop';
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
    // Building and storing a long route each take several frames.
    await yieldToEventLoop();
    const path = createRoutePath(points);
    await yieldToEventLoop();
    await dispatch(
      routesApi.endpoints.saveRoute.initiate(
        {
          ...path,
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
