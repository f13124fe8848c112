import type {PointOfInterest} from '../../../common/schemas/pois';
import type {Position, TileCoordinate} from '../../../common/schemas/position';
import {searchPois, type PoiSearchResult} from '../../api/pois/searchPois';
import {decodePastTracks} from '../../lib/loops/pastTracks';
import {listTrackTiles} from '../../lib/pois/listTrackTiles';
import {findPoiVisits, type PoiVisit} from '../../lib/pois/poiVisits';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';
import {loadPois} from './loadPois';

export interface PoiCollection {
  /** Every notable point in the loaded tiles. */
  pois: PointOfInterest[];
  visits: PoiVisit[];
}

export const poisApi = baseApi.injectEndpoints({
  endpoints: build => ({
    searchPois: build.query<
      PoiSearchResult[],
      {query: string; position: Position}
    >({
      queryFn: createQueryFn(({query, position}, {services}) =>
        searchPois(services.functionsClient, query, position),
      ),
    }),
    listDrinkingWater: build.query<PointOfInterest[], TileCoordinate[]>({
      queryFn: createQueryFn((tiles, context) =>
        loadPois(context, 'drinkingWater', tiles),
      ),
    }),
    /** The argument lists the tiles around the user; those of past tracks are added here. */
    getPoiCollection: build.query<PoiCollection, TileCoordinate[]>({
      queryFn: createQueryFn(async (nearbyTiles, context) => {
        const tracks = await decodePastTracks(
          await context.history.listWorkoutSummaries(),
        );
        const trackTiles = tracks.flatMap(listTrackTiles);
        const pois = await loadPois(context, 'notable', [
          ...nearbyTiles,
          ...trackTiles,
        ]);
        return {pois, visits: await findPoiVisits(tracks, pois)};
      }),
      providesTags: ['Health'],
    }),
  }),
});

export const {
  useSearchPoisQuery,
  useListDrinkingWaterQuery,
  useGetPoiCollectionQuery,
} = poisApi;
