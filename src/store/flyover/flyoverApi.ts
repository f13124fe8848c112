import type {FlyoverCoverage, FlyoverTile} from '../../lib/flyover/protocol';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';
import {loadFlyoverTiles} from './loadFlyoverTiles';

export const {useGetFlyoverTilesQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    getFlyoverTiles: build.query<FlyoverTile[], FlyoverCoverage>({
      queryFn: createQueryFn((coverage, {services}) =>
        loadFlyoverTiles(services.functionsClient, coverage),
      ),
    }),
  }),
});
