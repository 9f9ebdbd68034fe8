import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui';
import { useTheme } from '@/hooks/useTheme';
import type { DateInputProps, DatePickerAdapter } from '@/types/adapters/datePicker';
import { formatDateOnly, toDateOnly } from '@/utils/dates';

/** The picker works in the device's time zone. Noon exists on every day, unlike midnight. */
function toLocalNoon(dateOnly: string): Date {
  return new Date(`${dateOnly}T12:00:00`);
}

function DateInput({ label, value, maximum, onChange }: DateInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const pickerProps = {
    mode: 'date' as const,
    value: toLocalNoon(value),
    maximumDate: toLocalNoon(maximum),
    onValueChange: (_: unknown, date: Date) => onChange(toDateOnly(date)),
  };
  if (Platform.OS === 'android') {
    const text = formatDateOnly(value, { hasYear: true });
    return (
      <Button
        label={text}
        aria-label={`${label}, ${text}`}
        icon="calendar-outline"
        variant="secondary"
        size="small"
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}

export const datePicker: DatePickerAdapter = { DateInput };
