import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Calendar,
  type CalendarProps,
  type DateData,
} from 'react-native-calendars';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {FONT_FAMILIES} from '../../../constants/layout';
import {addDays} from '../../../lib/time/localDate';
import type {DailyMetrics} from '../../../models/dailyMetrics';
import type {DateRange, LocalDate} from '../../../models/localDate';
import {useListDailyMetricsQuery} from '../../../store/health/healthApi';
import type {Palette} from '../../../themes/palette';
import {useTheme} from '../../../themes/ThemeProvider';
import {DayCell} from './DayCell';

const MONDAY_INDEX = 1;
const MAX_MONTH_DAY_COUNT = 31;

function createCalendarTheme(colors: Palette): CalendarProps['theme'] {
  return {
    calendarBackground: colors.card,
    monthTextColor: colors.primary,
    textSectionTitleColor: colors.muted,
    weekVerticalMargin: 0,
    textDayHeaderFontFamily: FONT_FAMILIES.regular,
    textMonthFontFamily: FONT_FAMILIES.medium,
    textMonthFontWeight: 'normal',
  };
}

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: {marked?: boolean; selected?: boolean};
  onPress?: (date?: DateData) => void;
}

function CalendarDay({
  date,
  state,
  marking,
  onPress,
}: CalendarDayProps): ReactElement | undefined {
  return (
    date && (
      <DayCell
        date={date.dateString}
        isSelected={marking?.selected ?? false}
        isDisabled={state === 'disabled'}
        hasData={marking?.marked ?? false}
        onSelect={() => onPress?.(date)}
      />
    )
  );
}

interface CalendarDialogProps {
  selectedDate: LocalDate;
  limits: DateRange;
  hasData: (day: DailyMetrics) => boolean;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function CalendarDialog({
  selectedDate,
  limits,
  hasData,
  onSelect,
  onClose,
}: CalendarDialogProps): ReactElement {
  const {t} = useTranslation('body');
  const {colors, colorScheme} = useTheme();
  const [month, setMonth] = useState(selectedDate.slice(0, 7));
  const startDate = `${month}-01`;
  const {data: days = []} = useListDailyMetricsQuery({
    startDate,
    endDate: addDays(startDate, MAX_MONTH_DAY_COUNT - 1),
  });
  const dayMarks = Object.fromEntries(
    days.filter(hasData).map(day => [day.date, {marked: true}]),
  );
  const arrows = {
    left: {
      Icon: ChevronLeft,
      isDisabled: month <= limits.startDate.slice(0, 7),
    },
    right: {
      Icon: ChevronRight,
      isDisabled: month >= limits.endDate.slice(0, 7),
    },
  };

  function selectDate(date: LocalDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <Dialog title={t('calendar.title')} onClose={onClose}>
      <Calendar
        // The calendar reads its theme only when it mounts.
        key={colorScheme}
        testID="calendar"
        current={startDate}

        firstDay={MONDAY_INDEX}
        hideExtraDays

        disableArrowLeft={arrows.left.isDisabled}
        disableArrowRight={arrows.right.isDisabled}
        theme={createCalendarTheme(colors)}
        minDate={limits.startDate}
        maxDate={limits.endDate}
        markedDates={{
          ...dayMarks,
          [selectedDate]: {...dayMarks[selectedDate], selected: true},
        }}
        dayComponent={CalendarDay}
        onDayPress={({dateString}) => selectDate(dateString)}
        renderArrow={(direction: keyof typeof arrows) => {
          const {Icon, isDisabled} = arrows[direction];
          return (
            <Icon size={24} color={isDisabled ? colors.track : colors.accent} />
          );
        }}
        onMonthChange={({dateString}) => setMonth(dateString.slice(0, 7))}
      />
      <Button
        variant="secondary"
        label={t('calendar.today')}
        onPress={() => selectDate(limits.endDate)}
      />
    </Dialog>
  );
}
