import type {Position} from '../../../common/schemas/position';
import type {Services} from '../../services/services';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';

/** `unavailable` means that the permission is granted and no fix arrived. */
export type PositionResult =
  | {status: 'ready'; position: Position}
  | {status: 'denied' | 'blocked' | 'unavailable'; position: null};

async function readPosition({
  permissions,
  location,
}: Services): Promise<PositionResult> {
  const permissionStatus = await permissions.getStatus('location');
  if (permissionStatus !== 'granted') {
    return {status: permissionStatus, position: null};
  }
  try {
    const {lat, lon} = await location.getCurrentFix();
    return {status: 'ready', position: {lat, lon}};
  } catch {
    return {status: 'unavailable', position: null};
  }
}

export const positionApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getUserPosition: build.query<PositionResult, void>({
      queryFn: createQueryFn((_, {services}) => readPosition(services)),
    }),
  }),
});

export const {useGetUserPositionQuery} = positionApi;
