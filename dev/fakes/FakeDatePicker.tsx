import type {ReactElement} from 'react';
import type {DatePickerProps} from '../../src/services/components';
import {useTheme} from '../../src/themes/ThemeProvider';

export function FakeDatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={event => event.target.value && onChange(event.target.value)}
      style={{
        padding: '10px 12px',
        borderRadius: 12,
        background: colors.screen,
        color: colors.primary,
        colorScheme,
        font: '15px Rubik-Regular',
      }}
    />
  );
}
