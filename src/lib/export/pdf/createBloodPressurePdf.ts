import mapValues from 'lodash/mapValues';
import {i18n} from '../../../i18n';
import type {DateRange} from '../../../models/localDate';
import {
  DAY_PERIOD_HOURS,
  formatPressure,
  isValidReading,
  summarizeReadings,
  type BloodPressureAverage,
} from '../../bloodPressure/statistics';
import type {BloodPressureReading} from '../../bloodPressure/tags';
import {
  createFormatter,
  type FormatPreferences,
} from '../../format/createFormatter';
import {formatDate, formatDateRange} from '../../format/formatDate';
import {MISSING_VALUE} from '../../format/quantity';
import {HOUR_MS} from '../../time/durations';
import {getLocalDate} from '../../time/localDate';
import {addPressureChart, PRESSURE_CHART_HEIGHT} from './addPressureChart';
import {addStatistics, type Statistic} from './addStatistics';
import {addTable, TABLE_MIN_HEIGHT} from './addTable';
import {PdfReport} from './pdfReport';

const t = i18n.getFixedT(null, 'exports');

function createStatistic(
  label: string,
  average: BloodPressureAverage | null,
): Statistic {
  return {
    label,
    value: average ? formatPressure(average) : MISSING_VALUE,
    caption: t('pdf.pressure.readingCount', {
      count: average?.readingCount ?? 0,
    }),
  };
}

function formatDifference(difference: number): string {
  return `${difference < 0 ? '−' : '+'}${Math.abs(difference)}`;
}

/** `readings` are oldest first and lie within `range`. */
export async function createBloodPressurePdf(
  readings: readonly BloodPressureReading[],
  range: DateRange,
  preferences: FormatPreferences,
): Promise<Uint8Array> {
  const {formatTime} = createFormatter(preferences);
  const {overall, morning, evening, dailyRanges, invalidReadingCount} =
    summarizeReadings(readings);
  const report = await PdfReport.create(
    t('pdf.pressure.title'),
    formatDateRange(range),
    preferences.unitSystem,
  );

  addStatistics(report, [
    createStatistic(t('pdf.pressure.overall'), overall),
    createStatistic(t('pdf.pressure.morning'), morning),
    createStatistic(t('pdf.pressure.evening'), evening),
  ]);
  report.addNote(
    t(
      'pdf.pressure.method',
      mapValues(
        DAY_PERIOD_HOURS,
        ({startHour, endHour}) =>
          `${formatTime(startHour * HOUR_MS, 0)}–${formatTime(endHour * HOUR_MS - 1, 0)}`,
      ),
    ),
  );
  if (morning && evening) {
    report.addNote(
      t('pdf.pressure.difference', {
        systolic: formatDifference(
          Math.round(morning.systolic) - Math.round(evening.systolic),
        ),
        diastolic: formatDifference(
          Math.round(morning.diastolic) - Math.round(evening.diastolic),
        ),
      }),
    );
  }
  if (invalidReadingCount > 0) {
    report.addNote(
      t('pdf.pressure.invalidCount', {count: invalidReadingCount}),
    );
  }
  if (dailyRanges.length > 0) {
    report.addHeading(t('pdf.pressure.chart'), PRESSURE_CHART_HEIGHT);
    addPressureChart(report, dailyRanges, range);
  }

  report.addHeading(t('pdf.pressure.readings'), TABLE_MIN_HEIGHT);
  await addTable(
    report,
    [
      {title: t('pdf.date'), weight: 4},
      {title: t('pdf.time'), weight: 3},
      {title: t('pdf.systolic'), weight: 3, align: 'right'},
      {title: t('pdf.diastolic'), weight: 3, align: 'right'},
      {title: t('pdf.pressure.tags'), weight: 9, isWrapped: true},
    ],
    readings.map(reading => [
      formatDate(
        getLocalDate(reading.timeMs, reading.utcOffsetMin),
        'dayMonthYear',
      ),
      formatTime(reading.timeMs, reading.utcOffsetMin),
      String(Math.round(reading.systolic)),
      String(Math.round(reading.diastolic)),
      [
        ...(isValidReading(reading) ? [] : [t('pdf.pressure.invalid')]),
        ...reading.tags,
      ].join(', '),
    ]),
  );
  return report.save(t('pdf.pressure.footer'));
}
