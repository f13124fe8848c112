import {
  countDrawnRoutes,
  deleteRoute,
  getRoute,
  listRouteSummaries,
  renameRoute,
  saveRoute,
  type SaveRouteResult,
} from '../../db/user/routeRepository';
import {FREE_DRAWN_ROUTE_COUNT} from '../../lib/entitlement/featureAccess';
import {generateGpxChunks, GPX_MIME_TYPE} from '../../lib/gpx/writeGpx';
import {createGpxTrack, getGpxFileName} from '../../lib/routes/routeGpx';
import type {Route, RouteSummary} from '../../models/route';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';
import {selectFeatureAccess} from '../entitlement/entitlementSelectors';
import {appendChunks, shareFile} from '../export/shareFile';

export const routesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listRouteSummaries: build.query<RouteSummary[], void>({
      queryFn: createQueryFn((_, {databases}) =>
        listRouteSummaries(databases.user),
      ),
      providesTags: ['Route'],
    }),
    getRoute: build.query<Route | null, string>({
      queryFn: createQueryFn((routeId, {databases}) =>
        getRoute(databases.user, routeId),
      ),
      providesTags: ['Route'],
    }),
    countDrawnRoutes: build.query<number, void>({
      queryFn: createQueryFn((_, {databases}) =>
        countDrawnRoutes(databases.user),
      ),
      providesTags: ['Route'],
    }),
    saveRoute: build.mutation<SaveRouteResult, Route>({
      queryFn: createQueryFn((route, {databases, state}) =>
        saveRoute(
          databases.user,
          route,
          selectFeatureAccess(state).unlimitedDrawnRoutes
            ? Infinity
            : FREE_DRAWN_ROUTE_COUNT,
        ),
      ),
      invalidatesTags: ['Route'],
    }),
    renameRoute: build.mutation<null, Pick<Route, 'id' | 'name'>>({
      queryFn: createQueryFn(async ({id, name}, {databases}) => {
        await renameRoute(databases.user, id, name);
        return null;
      }),
      invalidatesTags: ['Route'],
    }),
    deleteRoute: build.mutation<null, string>({
      queryFn: createQueryFn(async (routeId, {databases}) => {
        await deleteRoute(databases.user, routeId);
        return null;
      }),
      invalidatesTags: ['Route'],
    }),
    shareRoute: build.mutation<null, Route>({
      queryFn: createQueryFn(async (route, {services}) => {
        const chunks = generateGpxChunks([createGpxTrack(route)]);
        await shareFile(services.files, {
          fileName: getGpxFileName(route.name),
          mimeType: GPX_MIME_TYPE,
          writeContent: append => appendChunks(append, chunks),
        });
        return null;
      }),
    }),
  }),
});

export const {
  useListRouteSummariesQuery,
  useGetRouteQuery,
  useCountDrawnRoutesQuery,
  useSaveRouteMutation,
  useRenameRouteMutation,
  useDeleteRouteMutation,
  useShareRouteMutation,
} = routesApi;
