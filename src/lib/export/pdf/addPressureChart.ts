import {scaleLinear} from 'd3-scale';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import {LineCapStyle} from 'pdf-lib/cjs';
import {i18n} from '../../../i18n';
import type {DateRange} from '../../../models/localDate';
import type {DailyPressureRange} from '../../bloodPressure/statistics';
import {formatDate} from '../../format/formatDate';
import {fromDayIndex, toDayIndex} from '../../time/localDate';
import {PAGE_MARGIN, PDF_COLORS, type PdfReport} from './pdfReport';

const t = i18n.getFixedT(null, 'exports');

const PLOT_HEIGHT = 170;
const LEGEND_HEIGHT = 18;
const X_AXIS_HEIGHT = 18;
const Y_AXIS_WIDTH = 26;
const MAX_DATE_LABEL_COUNT = 6;
const LABEL_STYLE = {size: 8, color: PDF_COLORS.muted};
const SERIES_COLORS = {systolic: PDF_COLORS.red, diastolic: PDF_COLORS.blue};
const SERIES_NAMES = ['systolic', 'diastolic'] as const;

export const PRESSURE_CHART_HEIGHT =
  LEGEND_HEIGHT + PLOT_HEIGHT + X_AXIS_HEIGHT;

function drawLegend(report: PdfReport): void {
  SERIES_NAMES.forEach((name, index) => {
    const x = PAGE_MARGIN + index * 70;
    report.page.drawCircle({
      x: x + 3,
      y: report.cursorY - 5,
      size: 3,
      color: SERIES_COLORS[name],
    });
    report.drawText(t(`pdf.${name}`), x + 10, report.cursorY - 8, LABEL_STYLE);
  });
}

/** A bar from each day's lowest to its highest reading. `dailyRanges` is not empty. */
export function addPressureChart(
  report: PdfReport,
  dailyRanges: readonly DailyPressureRange[],
  {startDate, endDate}: DateRange,
): void {
  const left = PAGE_MARGIN + Y_AXIS_WIDTH;
  const bottom = report.cursorY - LEGEND_HEIGHT - PLOT_HEIGHT;
  const [startIndex, endIndex] = [startDate, endDate].map(toDayIndex);
  const xScale = scaleLinear(
    [startIndex - 0.5, endIndex + 0.5],
    [left, PAGE_MARGIN + report.contentWidth],
  );
  const lowest = Math.min(...dailyRanges.map(day => day.diastolic.min));
  const highest = Math.max(...dailyRanges.map(day => day.systolic.max));
  const yScale = scaleLinear(
    [lowest - 5, highest + 5],
    [bottom, bottom + PLOT_HEIGHT],
  ).nice(6);
  const thickness = clamp((xScale(1) - xScale(0)) * 0.5, 0.8, 6);

  drawLegend(report);
  for (const value of yScale.ticks(6)) {
    report.drawRule(yScale(value), left);
    report.drawText(String(value), PAGE_MARGIN, yScale(value) - 3, LABEL_STYLE);
  }
  for (const dayIndex of range(
    startIndex,
    endIndex + 1,
    Math.ceil((endIndex - startIndex + 1) / MAX_DATE_LABEL_COUNT),
  )) {
    report.drawText(
      formatDate(fromDayIndex(dayIndex), 'dayMonthYear'),
      xScale(dayIndex),
      bottom - 14,
      {...LABEL_STYLE, align: 'center'},
    );
  }
  for (const day of dailyRanges) {
    const x = xScale(toDayIndex(day.date));
    for (const name of SERIES_NAMES) {
      // Some viewers skip a line of zero length, so a single reading gets a minimal one.
      report.page.drawLine({
        start: {x, y: yScale(day[name].min) - 0.05},
        end: {x, y: yScale(day[name].max) + 0.05},
        thickness,
        color: SERIES_COLORS[name],
        lineCap: LineCapStyle.Round,
      });
    }
  }
  report.cursorY -= PRESSURE_CHART_HEIGHT;
}
