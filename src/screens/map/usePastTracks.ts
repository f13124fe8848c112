import {useEffect, useState} from 'react';
import {decodePastTracks, type PastTrack} from '../../lib/loops/pastTracks';
import {useListWorkoutSummariesQuery} from '../../store/health/healthApi';

const NO_TRACKS: PastTrack[] = [];

/** The visible history's tracks, newest first; null until they are decoded. */
export function usePastTracks(): PastTrack[] | null {
  const {data: workouts, isError} = useListWorkoutSummariesQuery(undefined);
  const [tracks, setTracks] = useState<PastTrack[] | null>(null);

  useEffect(() => {
    let isCurrent = true;
    if (workouts) {
      void decodePastTracks(workouts).then(
        decodedTracks => isCurrent && setTracks(decodedTracks),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [workouts]);

  // Loops can be planned without a history.
  return tracks ?? (isError ? NO_TRACKS : null);
}
