import isEqual from 'lodash/isEqual';
import {useMemo, useState} from 'react';
import {getDistanceM} from '../../../../common/geometry/distance';
import type {Position} from '../../../../common/schemas/position';
import type {GenerateLoopsRequest} from '../../../../common/schemas/routing';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useFormatter} from '../../../hooks/useFormatter';
import {useSportBaseline} from '../../../hooks/useSportBaseline';
import {
  getTargetDistanceM,
  getUsualLoopSize,
  type LoopSize,
} from '../../../lib/loops/loopSize';
import type {LoopOptions} from './loopOptions';

/** A slider drag sends one request. */
const REQUEST_DEBOUNCE_MS = 300;
/** A new fix this close to the last one is noise, and must not replace the loops on screen. */
const START_JITTER_M = 30;

export interface LoopRequestState {
  size: LoopSize;
  start: Position | null;
  /** Null for a duration while the speed is unknown. */
  targetDistanceM: number | null;
  /** Null while an input is missing or still changing. */
  request: GenerateLoopsRequest | null;
}

function useStablePosition(position: Position | null): Position | null {
  const [stablePosition, setStablePosition] = useState(position);
  const hasMoved =
    position && stablePosition
      ? getDistanceM(position, stablePosition) > START_JITTER_M
      : position !== stablePosition;
  if (hasMoved) {
    setStablePosition(position);
  }
  return stablePosition;
}

/** Turns the sheet's options into a request. A duration becomes a distance here, on the phone. */
export function useLoopRequest(
  options: LoopOptions,
  userPosition: Position | null,
): LoopRequestState {
  const {sport, includeLandmarks, includeViewpoint} = options;
  const baseline = useSportBaseline(sport);
  const {units} = useFormatter();
  const stablePosition = useStablePosition(userPosition);
  const start = options.startPoi?.position ?? stablePosition;
  const size =
    options.size ??
    getUsualLoopSize(sport, baseline.distanceM, units.long.lengthM);
  const targetDistanceM = getTargetDistanceM(size, baseline.speedMps);

  const request = useMemo(
    () =>
      start && targetDistanceM !== null
        ? {
            start,
            sport,
            targetDistanceM,
            options: {includeLandmarks, includeViewpoint},
          }
        : null,
    [start, sport, targetDistanceM, includeLandmarks, includeViewpoint],
  );
  const settledRequest = useDebouncedValue(request, REQUEST_DEBOUNCE_MS);
  return {
    size,
    start,
    targetDistanceM,
    request: isEqual(request, settledRequest) ? request : null,
  };
}
