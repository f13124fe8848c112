import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatDate} from '../../../lib/format/formatDate';
import type {LocalDate} from '../../../models/localDate';

/** Seven columns share the width, so their text cannot grow as far as other text. */
const MAX_CELL_FONT_SCALE = 1.4;

interface DayCellProps {
  date: LocalDate;
  isSelected: boolean;
  isDisabled: boolean;
  /** Adds a dot. */
  hasData: boolean;
  hasWeekday?: boolean;
  onSelect: (date: LocalDate) => void;
}

/** One date of the strip or the calendar. */
export function DayCell({
  date,
  isSelected,
  isDisabled,
  hasData,
  hasWeekday = false,
  onSelect,
}: DayCellProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(date, 'full')}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      className={`min-h-11 w-full items-center justify-center rounded-control py-1.5 ${isSelected ? 'bg-accent-tint' : ''}`}>
      {hasWeekday && (
        <Text
          variant="caption"
          tone={isSelected ? 'accent' : 'muted'}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {formatDate(date, 'weekday')[0]}
        </Text>
      )}
      <Text
        variant="label"
        tone={isSelected ? 'accent' : 'primary'}
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {Number(date.slice(-2))}
      </Text>
      <View
        className={`mt-0.5 h-1 w-1 rounded-full ${hasData ? 'bg-accent' : ''}`}
      />
    </Touchable>
  );
}
