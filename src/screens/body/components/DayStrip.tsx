import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatDate} from '../../../lib/format/formatDate';
import {
  addDays,
  getTrailingRange,
  toDayIndex,
} from '../../../lib/time/localDate';
import {getTrendInputRange} from '../../../lib/trends/buildTrend';
import type {DateRange, LocalDate} from '../../../models/localDate';

const STRIP_DAY_COUNT = 7;
const SWIPE_DISTANCE = 24;
/** Seven columns share the width, so their text cannot grow as far as other text. */
const MAX_STRIP_FONT_SCALE = 1.4;

/** The last date of the page that holds `date`. Pages are counted back from `today`. */
function getStripEndDate(date: LocalDate, today: LocalDate): LocalDate {
  return addDays(
    date,
    (toDayIndex(today) - toDayIndex(date)) % STRIP_DAY_COUNT,
  );
}

/** The page's dates and their baseline windows; the same for every date of a page, so that they share one query. */
export function getStripInputRange(
  date: LocalDate,
  today: LocalDate,
): DateRange {
  return getTrendInputRange(
    getTrailingRange(getStripEndDate(date, today), STRIP_DAY_COUNT),
  );
}

interface DayStripProps {
  selectedDate: LocalDate;
  limits: DateRange;
  /** The dates that get a dot. */
  datesWithData: ReadonlySet<LocalDate>;
  onSelect: (date: LocalDate) => void;
}

/** Seven days; a horizontal swipe moves by a week. */
export function DayStrip({
  selectedDate,
  limits,
  datesWithData,
  onSelect,
}: DayStripProps): ReactElement {
  const endDate = getStripEndDate(selectedDate, limits.endDate);
  const dates = Array.from({length: STRIP_DAY_COUNT}, (_, index) =>
    addDays(endDate, index + 1 - STRIP_DAY_COUNT),
  );

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({translationX}) => {
      const date = addDays(
        endDate,
        translationX > 0 ? -STRIP_DAY_COUNT : STRIP_DAY_COUNT,
      );
      if (date >= limits.startDate && date <= limits.endDate) {
        onSelect(date);
      }
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View
        role="radiogroup"
        collapsable={false}
        className="flex-row rounded-card bg-card p-1.5">
        {dates.map(date => {
          const isSelected = date === selectedDate;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(date, 'full')}
              disabled={date < limits.startDate}
              onPress={() => onSelect(date)}
              className={`flex-1 items-center rounded-control py-1.5 ${isSelected ? 'bg-accent-tint' : ''}`}>
              <Text
                variant="caption"
                tone={isSelected ? 'accent' : 'muted'}
                maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}>
                {formatDate(date, 'weekday')[0]}
              </Text>
              <Text
                variant="label"
                tone={isSelected ? 'accent' : 'primary'}
                maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}>
                {Number(date.slice(-2))}
              </Text>
              <View
                className={`mt-0.5 h-1 w-1 rounded-full ${datesWithData.has(date) ? 'bg-accent' : ''}`}
              />
            </Touchable>
          );
        })}
      </View>
    </GestureDetector>
  );
}
