import type {ReactElement} from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import {FONT_FAMILIES} from '../../constants/layout';
import type {SnapshotRing, TodayContent} from '../../lib/widgets/todaySnapshot';
import type {Palette} from '../../themes/palette';
import {createRingSvg} from './createRingSvg';

export type WidgetPalette = Record<keyof Palette, HexColor>;

const TITLE_TONES = {
  hard: 'positive',
  easy: 'warning',
  rest: 'danger',
  none: 'accent',
} as const;
const SCORE_SIZE_RATIO = 0.31;

interface LabelProps extends TextWidgetStyle {
  text: string;
  isStrong?: boolean;
  maxLines?: number;
}

/** A widget cannot scroll, so its text keeps its size; the whole widget has a spoken label. */
export function Label({
  text,
  isStrong = false,
  maxLines = 1,
  ...style
}: LabelProps): ReactElement {
  const fontFamily = isStrong ? FONT_FAMILIES.medium : FONT_FAMILIES.regular;
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{fontFamily, fontSize: 12, ...style}}
    />
  );
}

export function TitleChip({
  content,
  colors,
}: {
  content: TodayContent;
  colors: WidgetPalette;
}): ReactElement {
  const tone = TITLE_TONES[content.recommendation ?? 'none'];
  return (
    <Label
      isStrong
      text={content.title}
      fontSize={14}
      color={colors[tone]}
      backgroundColor={colors[`${tone}Tint`]}
      borderRadius={12}
      paddingHorizontal={10}
      paddingVertical={3}
    />
  );
}

interface RingRowProps {
  rings: SnapshotRing[];
  diameter: number;
  /** The number of text lines under a ring: its title, then its caption. */
  lineCount: 0 | 1 | 2;
  colors: WidgetPalette;
}

export function RingRow({
  rings,
  diameter,
  lineCount,
  colors,
}: RingRowProps): ReactElement {
  const size = {width: diameter, height: diameter};
  return (
    <FlexWidget style={{width: 'match_parent', flexDirection: 'row'}}>
      {rings.map(ring => (
        <FlexWidget
          key={ring.metricKey}
          style={{width: 0, flex: 1, alignItems: 'center'}}>
          <OverlapWidget style={size}>
            <SvgWidget svg={createRingSvg(ring, colors.track)} style={size} />
            <FlexWidget
              style={{...size, alignItems: 'center', justifyContent: 'center'}}>
              <Label
                isStrong
                text={ring.scoreText ?? ''}
                fontSize={Math.round(diameter * SCORE_SIZE_RATIO)}
                color={colors.primary}
              />
            </FlexWidget>
          </OverlapWidget>
          {lineCount >= 1 && (
            <Label
              isStrong
              text={ring.title}
              marginTop={3}
              color={colors.primary}
            />
          )}
          {lineCount >= 2 && (
            <Label text={ring.caption} fontSize={11} color={colors.muted} />
          )}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function DetailList({
  content,
  colors,
}: {
  content: TodayContent;
  colors: WidgetPalette;
}): ReactElement {
  return (
    <FlexWidget style={{width: 'match_parent', flexGap: 5}}>
      {content.body !== null && (
        <Label
          text={content.body}
          fontSize={13}
          maxLines={3}
          color={colors.muted}
        />
      )}
      {content.details.map(({label, value}) => (
        <FlexWidget
          key={label}
          style={{
            width: 'match_parent',
            flexDirection: 'row',
            justifyContent: 'space-between',
          }}>
          <Label text={label} fontSize={13} color={colors.muted} />
          <Label isStrong text={value} fontSize={13} color={colors.primary} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
