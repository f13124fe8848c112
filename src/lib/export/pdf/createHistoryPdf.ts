import groupBy from 'lodash/groupBy';
import mean from 'lodash/mean';
import sumBy from 'lodash/sumBy';
import {i18n} from '../../../i18n';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import type {DateRange} from '../../../models/localDate';
import type {WorkoutSummary} from '../../../models/workout';
import {
  createFormatter,
  type FormatPreferences,
  type Formatter,
} from '../../format/createFormatter';
import {formatDate, formatDateRange} from '../../format/formatDate';
import {
  formatInteger,
  formatMinutes,
  formatStopwatch,
  MISSING_VALUE,
  toText,
} from '../../format/quantity';
import {addStatistics} from './addStatistics';
import {addTable, TABLE_MIN_HEIGHT, type TableColumn} from './addTable';
import {PdfReport} from './pdfReport';

const t = i18n.getFixedT(null, 'exports');

/** Days without a value are skipped. */
function getDailyMean(
  days: readonly DailyMetrics[],
  getValue: (day: DailyMetrics) => number | null | undefined,
): number | null {
  const values = days.map(getValue).filter(value => value != null);
  return values.length > 0 ? mean(values) : null;
}

function formatMeanSleep(days: readonly DailyMetrics[]): string {
  const asleepMin = getDailyMean(days, day => day.night?.asleepMin);
  return asleepMin === null ? MISSING_VALUE : toText(formatMinutes(asleepMin));
}

function createMonthRow(days: DailyMetrics[]): string[] {
  // SDNN and RMSSD are not comparable, so a month shows the method that it ended with.
  const hrvMethod = days.filter(day => day.hrv).at(-1)?.hrv?.method;
  return [
    formatDate(days[0].date, 'monthYear'),
    formatMeanSleep(days),
    ...[
      formatInteger(getDailyMean(days, day => day.sleepScore)),
      formatInteger(getDailyMean(days, day => day.recovery)),
      formatInteger(
        getDailyMean(days, day =>
          day.hrv?.method === hrvMethod ? day.hrv?.value : null,
        ),
        'ms',
      ),
      formatInteger(
        getDailyMean(days, day => day.restingHeartRate?.value),
        'bpm',
      ),
      formatInteger(getDailyMean(days, day => day.strain)),
      formatInteger(getDailyMean(days, day => day.stress)),
    ].map(toText),
  ];
}

function createWorkoutRow(
  workout: WorkoutSummary,
  formatter: Formatter,
): string[] {
  const {sport, distanceM, movingDurationS} = workout;
  return [
    formatDate(workout.date, 'dayMonthYear'),
    i18n.t(`sports.${sport}`),
    formatStopwatch(movingDurationS),
    distanceM
      ? toText(
          sport === 'swim'
            ? formatter.formatPoolDistance(distanceM)
            : formatter.formatDistance(distanceM, 2),
        )
      : MISSING_VALUE,
    toText(formatter.formatPace((distanceM ?? 0) / movingDurationS, sport)),
    toText(formatter.formatElevation(workout.elevationGainM)),
    toText(formatInteger(workout.averageBpm, 'bpm')),
    toText(formatInteger(workout.effort)),
  ];
}

function createNumericColumns(titles: string[]): TableColumn[] {
  return titles.map(title => ({title, weight: 1, align: 'right'}));
}

/** Monthly averages and every workout. `days` and `workouts` are oldest first. */
export async function createHistoryPdf(
  days: readonly DailyMetrics[],
  workouts: readonly WorkoutSummary[],
  range: DateRange,
  preferences: FormatPreferences,
): Promise<Uint8Array> {
  const formatter = createFormatter(preferences);
  const report = await PdfReport.create(
    t('pdf.history.title'),
    formatDateRange(range),
    preferences.unitSystem,
  );

  addStatistics(report, [
    {
      label: t('pdf.history.sleep'),
      value: formatMeanSleep(days),
      caption: t('pdf.history.nightCount', {
        count: days.filter(day => day.night).length,
      }),
    },
    {
      label: t('pdf.history.restingHeartRate'),
      value: toText(
        formatInteger(
          getDailyMean(days, day => day.restingHeartRate?.value),
          'bpm',
        ),
      ),
      caption: t('pdf.history.average'),
    },
    {
      label: t('pdf.history.distance'),
      value: toText(
        formatter.formatDistance(
          sumBy(workouts, workout => workout.distanceM ?? 0),
          0,
        ),
      ),
      caption: t('pdf.history.workoutCount', {count: workouts.length}),
    },
  ]);

  report.addHeading(t('pdf.history.months'), TABLE_MIN_HEIGHT);
  const monthColumns = createNumericColumns(
    t('pdf.history.monthColumns', {returnObjects: true}),
  );
  await addTable(
    report,
    [{title: t('pdf.history.month'), weight: 1.5}, ...monthColumns],
    Object.values(groupBy(days, day => day.date.slice(0, 7))).map(
      createMonthRow,
    ),
  );

  if (workouts.length > 0) {
    report.addHeading(t('pdf.history.workouts'), TABLE_MIN_HEIGHT);
    const workoutColumns = createNumericColumns(
      t('pdf.history.workoutColumns', {returnObjects: true}),
    );
    await addTable(
      report,
      [
        {title: t('pdf.date'), weight: 1.15},
        {title: t('pdf.history.sport'), weight: 0.7},
        ...workoutColumns,
      ],
      workouts.map(workout => createWorkoutRow(workout, formatter)),
    );
  }
  return report.save(t('pdf.history.footer'));
}
