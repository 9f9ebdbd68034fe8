import { TextInput } from 'react-native';

import type { DatePickerAdapter } from '@/types/adapters/datePicker';

/** Choose a date with `fireEvent.changeText(input, '2026-09-07')`. */
export function createFakeDatePicker(): DatePickerAdapter {
  return {
    DateInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
  };
}
