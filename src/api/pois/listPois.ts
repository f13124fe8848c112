import type {CallableRequest} from '../../../common/callables';
import type {PointOfInterest} from '../../../common/schemas/pois';
import {ApiError} from '../apiError';
import type {FunctionsClient} from '../functionsClient';

/** A tile outside the map data has no points of interest. */
export async function listPois(
  client: FunctionsClient,
  request: CallableRequest<'listPois'>,
): Promise<PointOfInterest[]> {
  try {
    const {pois} = await client.invoke('listPois', request);
    return pois;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'outOfRange') {
      return [];
    }
    throw error;
  }
}
