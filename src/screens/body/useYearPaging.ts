import {useState} from 'react';
import {getTrailingRange} from '../../lib/time/localDate';
import {PERIOD_DAY_COUNTS} from '../../lib/trends/buildTrend';
import type {DateRange} from '../../models/localDate';

export interface YearPaging {
  range: DateRange;
  hasEarlierYear: boolean;
  addEarlierYear: () => void;
}

/** The last year of `limits`, which grows backwards by a year on request. */
export function useYearPaging(limits: DateRange): YearPaging {
  const [yearCount, setYearCount] = useState(1);
  const range = getTrailingRange(
    limits.endDate,
    yearCount * PERIOD_DAY_COUNTS.year,
  );
  return {
    range,
    hasEarlierYear: range.startDate > limits.startDate,
    addEarlierYear: () => setYearCount(yearCount + 1),
  };
}
