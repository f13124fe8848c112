import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  addDays,
  getTrailingRange,
  toDayIndex,
} from '../../../lib/time/localDate';
import {getTrendInputRange} from '../../../lib/trends/buildTrend';
import type {DateRange, LocalDate} from '../../../models/localDate';
import {DayCell} from './DayCell';

const STRIP_DAY_COUNT = 7;
const SWIPE_DISTANCE = 24;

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
        {dates.map(date => (
          <View key={date} className="flex-1">
            <DayCell
              hasWeekday
              date={date}
              isSelected={date === selectedDate}
              isDisabled={date < limits.startDate}
              hasData={datesWithData.has(date)}
              onSelect={onSelect}
            />
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}
