import {nanoid} from '@reduxjs/toolkit';
import type {GenerateLoopsRequest} from '../../../common/schemas/routing';
import {generateLoops} from '../../api/routing/generateLoops';
import type {HealthHistory} from '../../db/health/healthHistory';
import type {LoopCandidate} from '../../lib/loops/measureCandidates';
import {createPastLoopPath} from '../../lib/loops/pastLoops';
import type {RoutePath} from '../../models/route';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';

export interface LoopQuery {
  /** The only part that is sent. */
  request: GenerateLoopsRequest;
  /** Workouts whose tracks join the candidates on the phone. */
  pastLoopIds: string[];
}

async function loadPastLoops(
  history: HealthHistory,
  {request, pastLoopIds}: LoopQuery,
): Promise<RoutePath[]> {
  const details = await Promise.all(
    pastLoopIds.map(workoutId => history.getWorkoutDetail(workoutId)),
  );
  return details.flatMap(
    detail => (detail && createPastLoopPath(detail.record, request)) ?? [],
  );
}

export const loopsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Best first. Past loops come last, because they have no street names, surfaces or places. */
    listLoopCandidates: build.query<LoopCandidate[], LoopQuery>({
      queryFn: createQueryFn(async (query, {services, history}) => {
        const pathLists = await Promise.all([
          generateLoops(services.functionsClient, query.request),
          loadPastLoops(history, query),
        ]);
        return pathLists.flat().map(path => ({id: nanoid(), path}));
      }),
    }),
  }),
});

export const {useListLoopCandidatesQuery} = loopsApi;
