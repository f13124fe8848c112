import {scaleLinear, type ScaleLinear} from 'd3-scale';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Path, Rect} from 'react-native-svg';
import {X_AXIS_HEIGHT, XAxis, YAxis} from '../../../components/charts/Axes';
import {
  ChartFrame,
  type ChartTooltip,
} from '../../../components/charts/ChartFrame';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatMinutes, toText} from '../../../lib/format/quantity';
import {
  SLEEP_STAGES,
  type SleepPeriod,
  type SleepSegment,
} from '../../../models/night';
import {SLEEP_STAGE_COLORS} from '../../../themes/dataColors';
import {useTheme} from '../../../themes/ThemeProvider';

const LABEL_WIDTH = 44;
const ROW_HEIGHT = 32;
const BAR_HEIGHT = 22;
const MIN_BAR_WIDTH = 1.5;

type Stage = SleepSegment['stage'];

/** Top to bottom. Sleep without a stage gets a row of its own, so that no stage is invented. */
function listRows(
  night: SleepPeriod,
  segments: readonly SleepSegment[],
): Stage[] {
  if (!night.stageTotalsMin) {
    return segments.some(({stage}) => stage === 'awake')
      ? ['awake', 'asleep']
      : ['asleep'];
  }
  return segments.some(({stage}) => stage === 'asleep')
    ? [...SLEEP_STAGES, 'asleep']
    : [...SLEEP_STAGES];
}

export function Hypnogram({
  night,
  segments,
}: {
  night: SleepPeriod;
  segments: readonly SleepSegment[];
}): ReactElement {
  const {t} = useTranslation('body');
  const {colors} = useTheme();
  const formatter = useFormatter();
  const rows = listRows(night, segments);
  const height = rows.length * ROW_HEIGHT + X_AXIS_HEIGHT;
  const {startMs, endMs} = night;

  const formatTime = (timeMs: number): string =>
    formatter.formatTime(timeMs, night.utcOffsetMin);
  const getRowY = (stage: Stage): number =>
    (rows.indexOf(stage) + 0.5) * ROW_HEIGHT;
  const createXScale = (width: number): ScaleLinear<number, number> =>
    scaleLinear([startMs, endMs], [LABEL_WIDTH, width]).clamp(true);

  function renderChart(width: number): ReactNode {
    const xScale = createXScale(width);
    const transitionPath = segments
      .slice(1)
      .map((segment, index) =>
        segments[index].endMs === segment.startMs
          ? `M${xScale(segment.startMs)} ${getRowY(segments[index].stage)}V${getRowY(segment.stage)}`
          : '',
      )
      .join('');
    return (
      <>
        <YAxis
          left={LABEL_WIDTH}
          right={width}
          ticks={rows.map(stage => ({
            position: getRowY(stage),
            label: t(`sleep.stages.${stage}`),
          }))}
        />
        <Path d={transitionPath} stroke={colors.muted} strokeOpacity={0.25} />
        {segments.map(segment => {
          const barWidth = Math.max(
            MIN_BAR_WIDTH,
            xScale(segment.endMs) - xScale(segment.startMs),
          );
          const radius = Math.min(6, barWidth / 2);
          return (
            <Rect
              key={segment.startMs}
              x={xScale(segment.startMs)}
              y={getRowY(segment.stage) - BAR_HEIGHT / 2}
              width={barWidth}
              height={BAR_HEIGHT}
              rx={radius}
              ry={radius}
              fill={SLEEP_STAGE_COLORS[segment.stage]}
            />
          );
        })}
        <XAxis
          left={LABEL_WIDTH}
          right={width}
          height={height}
          ticks={[startMs, (startMs + endMs) / 2, endMs].map(timeMs => ({
            position: xScale(timeMs),
            label: formatTime(timeMs),
          }))}
        />
      </>
    );
  }

  function getTooltip(touchX: number, width: number): ChartTooltip | null {
    const xScale = createXScale(width);
    const timeMs = xScale.invert(touchX);
    const segment = segments.find(
      candidate => candidate.startMs <= timeMs && timeMs <= candidate.endMs,
    );
    return segment
      ? {
          x: xScale(timeMs),
          label: `${t(`sleep.stages.${segment.stage}`)} · ${formatTime(segment.startMs)}–${formatTime(segment.endMs)}`,
        }
      : null;
  }

  return (
    <ChartFrame
      height={height}
      renderChart={renderChart}
      getTooltip={getTooltip}
      accessibilityLabel={t('sleep.hypnogramSummary', {
        start: formatTime(startMs),
        end: formatTime(endMs),
        duration: toText(formatMinutes(night.asleepMin)),
      })}
    />
  );
}
