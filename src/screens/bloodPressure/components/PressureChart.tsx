import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Rect} from 'react-native-svg';
import {ChartLegend} from '../../../components/charts/ChartLegend';
import {
  ColumnChart,
  createEdgeTicks,
  type ColumnLayout,
} from '../../../components/charts/ColumnChart';
import {
  LONG_AVERAGE_DAY_COUNT,
  type DailyPressureRange,
  type PressureRange,
} from '../../../lib/bloodPressure/statistics';
import {formatDate} from '../../../lib/format/formatDate';
import {addDays, toDayIndex} from '../../../lib/time/localDate';
import type {LocalDate} from '../../../models/localDate';
import {HEART_RATE_COLOR, DATA_GRADIENTS} from '../../../themes/dataColors';

const PRESSURE_TYPES = ['systolic', 'diastolic'] as const;
const PRESSURE_COLORS = {
  systolic: HEART_RATE_COLOR,
  diastolic: DATA_GRADIENTS.strain[0],
};
const TICK_STEP_MMHG = 20;
/** Leaves room for the rounded ends of the bars. */
const AXIS_PADDING_MMHG = 3;

function formatRange({min, max}: PressureRange): string {
  return [...new Set([min, max].map(Math.round))].join('–');
}

interface PressureChartProps {
  startDate: LocalDate;
  /** Not empty. */
  dailyRanges: DailyPressureRange[];
}

export function PressureChart({
  startDate,
  dailyRanges,
}: PressureChartProps): ReactElement {
  const {t} = useTranslation(['bloodPressure', 'body']);
  const [systolic, diastolic] = PRESSURE_TYPES.map(type => ({
    min: Math.min(...dailyRanges.map(day => day[type].min)),
    max: Math.max(...dailyRanges.map(day => day[type].max)),
  }));
  const bottomStep = Math.floor(
    (diastolic.min - AXIS_PADDING_MMHG) / TICK_STEP_MMHG,
  );
  const topStep = Math.ceil(
    (systolic.max + AXIS_PADDING_MMHG) / TICK_STEP_MMHG,
  );
  const tickValues = Array.from(
    {length: topStep - bottomStep + 1},
    (_, index) => (bottomStep + index) * TICK_STEP_MMHG,
  );

  function renderColumns({getX, columnWidth, yScale}: ColumnLayout): ReactNode {
    const radius = Math.min(3, columnWidth * 0.3);
    return dailyRanges.flatMap(day =>
      PRESSURE_TYPES.map(type => (
        <Rect
          key={day.date + type}
          x={getX(toDayIndex(day.date) - toDayIndex(startDate)) - radius}
          y={yScale(day[type].max) - radius}
          width={2 * radius}
          height={yScale(day[type].min) - yScale(day[type].max) + 2 * radius}
          rx={radius}
          fill={PRESSURE_COLORS[type]}
        />
      )),
    );
  }

  function formatTooltip(index: number): string {
    const date = addDays(startDate, index);
    const day = dailyRanges.find(candidate => candidate.date === date);
    return `${formatDate(date, 'dayMonth')} · ${day ? `${formatRange(day.systolic)} / ${formatRange(day.diastolic)}` : t('body:noData')}`;
  }

  return (
    <>
      <ColumnChart
        height={180}
        columnCount={LONG_AVERAGE_DAY_COUNT}
        yDomain={[bottomStep * TICK_STEP_MMHG, topStep * TICK_STEP_MMHG]}
        yTicks={tickValues.map(value => ({value, label: String(value)}))}
        xTicks={createEdgeTicks(LONG_AVERAGE_DAY_COUNT, index =>
          formatDate(addDays(startDate, index), 'dayMonth'),
        )}
        accessibilityLabel={t('chartSummary', {
          systolic: formatRange(systolic),
          diastolic: formatRange(diastolic),
        })}
        renderColumns={renderColumns}
        formatTooltip={formatTooltip}
      />
      <ChartLegend
        items={PRESSURE_TYPES.map(type => ({
          label: t(type),
          color: PRESSURE_COLORS[type],
        }))}
      />
    </>
  );
}
