import type {ReactElement} from 'react';
import {FlexWidget} from 'react-native-android-widget';
import {i18n} from '../../i18n';
import {createEmptyContent} from '../../lib/widgets/createTodaySnapshot';
import {
  getSnapshotContent,
  TODAY_URL,
  type TodayContent,
  type TodaySnapshot,
} from '../../lib/widgets/todaySnapshot';
import type {LocalDate} from '../../models/localDate';
import {createTheme} from '../../themes/palette';
import {
  DetailList,
  Label,
  RingRow,
  TitleChip,
  type WidgetPalette,
} from './widgetParts';

// In density-independent pixels.
const PADDING = 12;
const RING_GAP = 4;
const MAX_RING_DIAMETER = 84;
const MIN_MEDIUM_WIDTH = 240;
const MIN_LARGE_HEIGHT = 260;
const MIN_SMALL_HEADLINE_HEIGHT = 150;
/** The height that each layout needs apart from the rings. */
const RESERVED_HEIGHTS = {small: 76, medium: 76, large: 200};
const RING_LINE_COUNTS = {small: 0, medium: 1, large: 2} as const;

interface WidgetSize {
  width: number;
  height: number;
}

interface TodayWidgetProps extends WidgetSize {
  content: TodayContent;
  /** Always shown, because Android may redraw a widget some time after midnight. */
  dateText: string;
  colors: WidgetPalette;
}

function getLayout({width, height}: WidgetSize): 'small' | 'medium' | 'large' {
  if (width < MIN_MEDIUM_WIDTH) {
    return 'small';
  }
  return height < MIN_LARGE_HEIGHT ? 'medium' : 'large';
}

function TodayWidget({
  content,
  dateText,
  colors,
  width,
  height,
}: TodayWidgetProps): ReactElement {
  const layout = getLayout({width, height});
  const diameter = Math.floor(
    Math.min(
      MAX_RING_DIAMETER,
      (width - 2 * PADDING) / content.rings.length - RING_GAP,
      height - RESERVED_HEIGHTS[layout],
    ),
  );
  const dateLabel = (
    <Label text={dateText} fontSize={11} color={colors.muted} />
  );
  const headline = (
    <Label
      isStrong
      text={content.headline}
      maxLines={layout === 'small' ? 2 : 1}
      color={colors.primary}
    />
  );
  const titleChip = <TitleChip content={content} colors={colors} />;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{uri: TODAY_URL}}
      accessibilityLabel={`${dateText}. ${content.accessibilityLabel}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: colors.card,
        justifyContent: 'space-between',
      }}>
      {layout === 'small' ? (
        dateLabel
      ) : (
        <FlexWidget
          style={{
            width: 'match_parent',
            flexDirection: 'row',
            alignItems: 'center',
          }}>
          {titleChip}
          <FlexWidget style={{width: 0, flex: 1, marginLeft: 8}}>
            {headline}
            {dateLabel}
          </FlexWidget>
        </FlexWidget>
      )}
      <RingRow
        rings={content.rings}
        diameter={diameter}
        lineCount={RING_LINE_COUNTS[layout]}
        colors={colors}
      />
      {layout === 'small' && (
        <FlexWidget style={{flexGap: 4}}>
          {titleChip}
          {height >= MIN_SMALL_HEADLINE_HEIGHT && headline}
        </FlexWidget>
      )}
      {layout === 'large' && <DetailList content={content} colors={colors} />}
    </FlexWidget>
  );
}

/** The layout follows `size`, so a resized widget changes between small, medium and large. */
export function renderTodayWidget(
  snapshot: TodaySnapshot | null,
  today: LocalDate,
  {width, height}: WidgetSize,
): Record<'light' | 'dark', ReactElement> {
  const props = {
    width,
    height,
    content: snapshot
      ? getSnapshotContent(snapshot, today)
      : createEmptyContent('notSetUp'),
    dateText: snapshot?.date === today ? snapshot.dateText : i18n.t('appName'),
  };
  return {
    light: (
      <TodayWidget
        {...props}
        colors={createTheme('light', 'blue').colors as WidgetPalette}
      />
    ),
    dark: (
      <TodayWidget
        {...props}
        colors={createTheme('dark', 'blue').colors as WidgetPalette}
      />
    ),
  };
}
