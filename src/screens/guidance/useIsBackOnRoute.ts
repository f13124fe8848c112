import {useEffect, useState} from 'react';
import type {GuidanceStatus} from '../../lib/guidance/guidanceState';
import {SECOND_MS} from '../../lib/time/durations';

const NOTICE_DURATION_MS = 6 * SECOND_MS;

/** True for a few seconds after the user returns to the route. */
export function useIsBackOnRoute(status: GuidanceStatus): boolean {
  const [wasOffRoute, setWasOffRoute] = useState(false);
  useEffect(() => {
    if (status === 'offRoute') {
      setWasOffRoute(true);
      return;
    }
    const timer = setTimeout(() => setWasOffRoute(false), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);
  return wasOffRoute && status === 'onRoute';
}
