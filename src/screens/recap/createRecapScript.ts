import {formatDate} from '../../lib/format/formatDate';
import {formatInteger} from '../../lib/format/quantity';
import {createRecapFigure} from '../../lib/recap/recapFigure';
import type {RecapScript, RecapStatistic} from '../../lib/recap/recapScript';
import {interpolateSeries} from '../../lib/workouts/sortedSeries';
import {createRecapPanels, type RecapContext} from './createRecapPanels';

/** About one step for each frame of the opening. */
const COUNTER_STEP_COUNT = 90;
const CLOSING_STATISTIC_COUNT = 4;

function createCounterSteps({
  workout: {
    summary,
    analysis: {track},
  },
  formatter,
}: RecapContext): RecapStatistic[][] {
  function getTimeS(progress: number): number {
    // The totals are exact at both ends, although the track can start late and end early.
    return track && progress > 0 && progress < 1
      ? interpolateSeries(
          track.distancesM,
          track.movingTimesS,
          progress * track.distancesM[track.distancesM.length - 1],
        )
      : progress * summary.movingDurationS;
  }
  return Array.from({length: COUNTER_STEP_COUNT + 1}, (_, index) => {
    const progress = index / COUNTER_STEP_COUNT;
    const distanceM =
      summary.distanceM === null ? null : summary.distanceM * progress;
    return formatter
      .listStatistics({
        ...summary,
        distanceM,
        movingDurationS: getTimeS(progress),
      })
      .slice(0, 2);
  });
}

/** Heart rate and effort fill the columns that distance, pace and climb leave free. */
function listClosingStatistics({
  workout: {summary},
  formatter,
  t,
}: RecapContext): RecapStatistic[] {
  const statistics: RecapStatistic[] = formatter.listStatistics(summary);
  if (summary.averageBpm !== null) {
    statistics.push({
      label: t('workouts:metrics.heartRate'),
      quantity: formatter.formatBpm(summary.averageBpm),
    });
  }
  if (summary.effort !== null) {
    statistics.push({
      label: t('workouts:metrics.effort'),
      quantity: formatInteger(summary.effort),
    });
  }
  return statistics.slice(0, CLOSING_STATISTIC_COUNT);
}

export function createRecapScript(
  context: RecapContext,
  areEndsHidden: boolean,
): RecapScript {
  const {
    workout: {summary, analysis, zones, bests},
    formatter,
    t,
  } = context;
  return {
    title: formatter.formatTitle(summary),
    subtitle: formatDate(summary.date, 'full'),
    appName: t('common:appName'),
    figure: createRecapFigure(analysis, {
      zones,
      areEndsHidden,
      dialLabel: t(`common:sports.${summary.sport}`),
    }),
    counterSteps: createCounterSteps(context),
    panels: createRecapPanels(context),
    statistics: listClosingStatistics(context),
    badge: bests.length > 0 ? formatter.formatBestName(bests[0]) : null,
  };
}
