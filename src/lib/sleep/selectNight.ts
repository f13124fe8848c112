import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type {SleepPeriod} from '../../models/night';
import {getOverlapMs} from '../time/intervals';
import {MIN_NIGHT_ASLEEP_MIN, MIN_SOURCE_SLEEP_RATIO} from './constants';

export interface NightSelection {
  night: SleepPeriod | null;
  /** Each source's own night, longest first. */
  sourceNights: SleepPeriod[];
  naps: SleepPeriod[];
}

/** Splits the periods of one date into its night and its naps. */
export function selectNight(
  periods: readonly SleepPeriod[],
  preferredSource: string | null,
): NightSelection {
  const longestFirst = orderBy(
    periods,
    ['asleepMin', 'source', 'startMs'],
    ['desc', 'asc', 'asc'],
  );
  const sourceNights = uniqBy(
    longestFirst.filter(period => period.asleepMin >= MIN_NIGHT_ASLEEP_MIN),
    period => period.source,
  );
  const candidates = sourceNights.filter(
    period =>
      period.asleepMin / sourceNights[0].asleepMin >= MIN_SOURCE_SLEEP_RATIO,
  );
  const night =
    candidates.find(period => period.source === preferredSource) ??
    candidates.find(period => period.stageTotalsMin !== null) ??
    candidates.at(0) ??
    null;

  // Another device's record of the same sleep is not a nap.
  const distinctPeriods = night ? [night] : [];
  for (const period of longestFirst) {
    if (distinctPeriods.every(other => getOverlapMs(period, other) <= 0)) {
      distinctPeriods.push(period);
    }
  }
  const naps = sortBy(
    distinctPeriods.filter(period => period !== night),
    'startMs',
  );
  return {night, sourceNights, naps};
}
