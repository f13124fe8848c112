import {useEffect, useState} from 'react';
import {useAppSelector} from '../../hooks/useAppStore';
import {MAX_FIX_ACCURACY_M} from '../../lib/guidance/guidanceState';
import {SECOND_MS} from '../../lib/time/durations';
import type {LocationFix} from '../../services/location';

const SIGNAL_TIMEOUT_MS = 20 * SECOND_MS;

export type SignalProblem = 'weak' | 'lost';

/** Why the displayed position may be wrong; null while fixes are recent and accurate. */
export function useSignalProblem(): SignalProblem | null {
  const lastFix = useAppSelector(state => state.guidance.lastFix);
  const [expiredFix, setExpiredFix] = useState<LocationFix | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setExpiredFix(lastFix), SIGNAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastFix]);

  if (!lastFix) {
    return null;
  }
  if (lastFix === expiredFix) {
    return 'lost';
  }
  return lastFix.accuracyM > MAX_FIX_ACCURACY_M ? 'weak' : null;
}
