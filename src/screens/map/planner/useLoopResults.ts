import type {SerializedError} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';
import chunk from 'lodash/chunk';
import {useMemo, useState} from 'react';
import type {GenerateLoopsRequest} from '../../../../common/schemas/routing';
import {useRefetchWhenOnline} from '../../../hooks/useRefetchWhenOnline';
import {
  chooseLoopCards,
  type LoopCard,
  type MissingCard,
} from '../../../lib/loops/chooseLoopCards';
import {listLoopLabels} from '../../../lib/loops/loopLabels';
import {
  measureCandidates,
  type LoopCandidate,
} from '../../../lib/loops/measureCandidates';
import {findPastLoopIds} from '../../../lib/loops/pastLoops';
import type {PastTrack} from '../../../lib/loops/pastTracks';
import {findViewpoint} from '../../../lib/loops/sunset';
import type {QueryError} from '../../../store/baseApi';
import {useListLoopCandidatesQuery} from '../../../store/loops/loopsApi';
import {LOOP_COLORS, PLAIN_LOOP_COLORS} from '../../../themes/mapColors';

export type ColoredLoopCard = LoopCard & {color: string};

interface LoopPages {
  /** The first page holds the labelled cards; the others hold the remaining candidates. */
  pages: ColoredLoopCard[][];
  missingCards: MissingCard[];
  /** Sunset is on and no candidate passes a viewpoint. */
  isViewpointMissing: boolean;
}

export interface LoopResults {
  /** Null while loading and after an error. */
  loops: LoopPages | null;
  error: QueryError | SerializedError | undefined;
  pageIndex: number;
  setPageIndex: (pageIndex: number) => void;
  retry: () => void;
}

function addColors(cards: LoopCard[]): ColoredLoopCard[] {
  return cards.map((card, index) => ({
    ...card,
    color: card.label ? LOOP_COLORS[card.label] : PLAIN_LOOP_COLORS[index],
  }));
}

function createLoopPages(
  candidates: LoopCandidate[],
  tracks: PastTrack[],
  {sport, options = {}}: GenerateLoopsRequest,
): LoopPages {
  const {includeLandmarks = false, includeViewpoint = false} = options;
  const viewpointCandidates = includeViewpoint
    ? candidates.filter(({path}) => findViewpoint(path))
    : [];
  const offeredCandidates =
    viewpointCandidates.length > 0 ? viewpointCandidates : candidates;
  const {cards, missingCards, otherCards} = chooseLoopCards(
    measureCandidates(offeredCandidates, tracks),
    listLoopLabels(sport, includeLandmarks),
  );
  return {
    pages: [cards, ...chunk(otherCards, PLAIN_LOOP_COLORS.length)].map(
      addColors,
    ),
    missingCards,
    isViewpointMissing: includeViewpoint && viewpointCandidates.length === 0,
  };
}

/** Fetches the candidates and chooses among them on the phone. */
export function useLoopResults(
  request: GenerateLoopsRequest | null,
  tracks: PastTrack[] | null,
): LoopResults {
  const loopQuery = useMemo(
    () =>
      request && tracks
        ? {request, pastLoopIds: findPastLoopIds(tracks, request)}
        : null,
    [request, tracks],
  );
  const query = useListLoopCandidatesQuery(loopQuery ?? skipToken);
  useRefetchWhenOnline(query);
  const candidates = query.currentData;
  const loops = useMemo(
    () =>
      candidates && tracks && request
        ? createLoopPages(candidates, tracks, request)
        : null,
    [candidates, tracks, request],
  );
  // The index belongs to one set of pages, so that new results open on their first page.
  const [paging, setPaging] = useState({loops, pageIndex: 0});
  return {
    loops,
    error: query.isError ? query.error : undefined,
    pageIndex: paging.loops === loops ? paging.pageIndex : 0,
    setPageIndex: pageIndex => setPaging({loops, pageIndex}),
    retry: query.refetch,
  };
}
