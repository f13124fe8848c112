import type {Baseline} from '../../models/baseline';
import type {DailyMetrics} from '../../models/dailyMetrics';
import type {SleepStage} from '../../models/night';
import {createBaseline} from '../scoring/baseline';
import {
  BASELINE_WINDOW_DAY_COUNT,
  MIN_BASELINE_DAY_COUNT,
} from '../scoring/constants';
import {getTrailingRange} from '../time/localDate';
import {DISPLAY_DEVIATION_FLOOR} from './trendSamples';

/** Minutes in `stage` over the window that ends on `scoredDay`, from that night's source only. */
export function getStageBaseline(
  days: readonly DailyMetrics[],
  scoredDay: DailyMetrics,
  stage: SleepStage,
): Baseline {
  const {startDate, endDate} = getTrailingRange(
    scoredDay.date,
    BASELINE_WINDOW_DAY_COUNT,
  );
  const totalsMin = days
    .filter(
      ({date, night}) =>
        date >= startDate &&
        date <= endDate &&
        night?.source === scoredDay.night?.source,
    )
    .flatMap(({night}) => night?.stageTotalsMin?.[stage] ?? []);
  return createBaseline(
    totalsMin,
    MIN_BASELINE_DAY_COUNT,
    DISPLAY_DEVIATION_FLOOR,
  );
}
