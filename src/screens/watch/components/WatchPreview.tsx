import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Rect, Text, TSpan} from 'react-native-svg';
import {FONT_FAMILIES} from '../../../constants/layout';
import {useFormatter} from '../../../hooks/useFormatter';
import type {WatchPage} from '../../../models/watchSettings';
import {createTheme} from '../../../themes/palette';
import {
  describePreviewMetric,
  type PreviewWorkout,
} from '../describePreviewMetric';

const VIEW_BOX = {width: 200, height: 236};
const CONTENT_X = 24;
const CONTENT_WIDTH = 144;
const FIRST_BASELINE_Y = 74;
const ROW_HEIGHT = 32;
const CASE_COLOR = '#4A5058';
const DEFAULT_WORKOUT: PreviewWorkout = {
  sport: 'run',
  speedMps: 2.9,
  heartRateBpm: 142,
};
const {colors} = createTheme('dark', 'blue');

interface WatchPreviewProps {
  page: WatchPage;
  width: number;
  workout?: PreviewWorkout;
  /** Adds the gauge of a target range. */
  rangeText?: string;
}

function RangeGauge({text}: {text: string}): ReactElement {
  return (
    <>
      <Text
        x={CONTENT_X}
        y={31}
        fontSize={11}
        fontFamily={FONT_FAMILIES.medium}
        fill={colors.positive}>
        {text}
      </Text>
      <Rect
        x={CONTENT_X}
        y={38}
        width={CONTENT_WIDTH}
        height={5}
        rx={2.5}
        fill={colors.track}
      />
      <Rect
        x={CONTENT_X + CONTENT_WIDTH / 4}
        y={38}
        width={CONTENT_WIDTH / 2}
        height={5}
        rx={2.5}
        fill={colors.positive}
      />
      <Circle
        cx={CONTENT_X + CONTENT_WIDTH / 2}
        cy={40.5}
        r={5}
        fill={colors.primary}
        stroke="black"
        strokeWidth={2}
      />
    </>
  );
}

/** A picture of a workout page on the watch, with example values. */
export function WatchPreview({
  page,
  width,
  workout = DEFAULT_WORKOUT,
  rangeText,
}: WatchPreviewProps): ReactElement {
  const {t} = useTranslation('companion');
  const formatter = useFormatter();
  const firstBaselineY = rangeText
    ? FIRST_BASELINE_Y
    : FIRST_BASELINE_Y - ROW_HEIGHT / 3;
  return (
    <View
      accessible
      role="img"
      aria-label={t('pages.preview', {
        metrics: page.map(metric => t(`metrics.${metric}`)).join(', '),
      })}>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Rect x={186} y={54} width={14} height={34} rx={6} fill={CASE_COLOR} />
        <Rect x={186} y={112} width={9} height={54} rx={4} fill={CASE_COLOR} />
        <Rect
          x={2.5}
          y={2.5}
          width={187}
          height={231}
          rx={46}
          fill="black"
          stroke={CASE_COLOR}
          strokeWidth={5}
        />
        {rangeText && <RangeGauge text={rangeText} />}
        {page.map((metric, index) => {
          const {
            value,
            caption,
            color = colors.primary,
          } = describePreviewMetric(t, formatter, metric, workout);
          return (
            <Text
              key={metric}
              x={CONTENT_X}
              y={firstBaselineY + index * ROW_HEIGHT}
              fontSize={28}
              fontFamily={FONT_FAMILIES.medium}
              fill={color}>
              {value}
              <TSpan
                dx={5}
                fontSize={13}
                fontFamily={FONT_FAMILIES.regular}
                fill={colors.muted}>
                {caption}
              </TSpan>
            </Text>
          );
        })}
        <Rect
          x={CONTENT_X}
          y={184}
          width={CONTENT_WIDTH}
          height={32}
          rx={16}
          fill={colors.accentTint}
        />
        <Text
          x={CONTENT_X + CONTENT_WIDTH / 2}
          y={205}
          textAnchor="middle"
          fontSize={15}
          fontFamily={FONT_FAMILIES.medium}
          fill={colors.accent}>
          {t('pages.lap')}
        </Text>
      </Svg>
    </View>
  );
}
