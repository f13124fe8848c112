import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatDate} from '../../lib/format/formatDate';
import type {DatePickerProps} from '../../services/components';

/** iOS has an inline control. Android has only a dialog, which a button opens. */
export function NativeDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  // Day.js reads and writes a date in the phone's zone, as the pickers do.
  const pickerProps = {
    mode: 'date' as const,
    value: dayjs(value).toDate(),
    minimumDate:
      minimumDate === undefined ? undefined : dayjs(minimumDate).toDate(),
    maximumDate:
      maximumDate === undefined
        ? undefined
        : dayjs(maximumDate).endOf('day').toDate(),
    onValueChange: (_: unknown, date: Date) =>
      onChange(dayjs(date).format('YYYY-MM-DD')),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  const dateText = formatDate(value, 'dayMonthYear');
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{text: dateText}}
      className="min-h-11 justify-center rounded-xl bg-track px-3"
      onPress={() => DateTimePickerAndroid.open(pickerProps)}>
      <Text variant="label">{dateText}</Text>
    </Touchable>
  );
}
