import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderWithProviders } from '@/testing';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that reach the platform's picker. */
async function openPicker(onChange = jest.fn()) {
  await renderWithProviders(
    <datePicker.DateInput
      label="From"
      value="2026-03-08"
      maximum="2026-09-15"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button', { name: 'From, Mar 8, 2026' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

it("opens on the same calendar day in the device's time zone", async () => {
  const { value, maximumDate } = await openPicker();

  expect(value).toEqual(new Date(2026, 2, 8, 12));
  expect(maximumDate).toEqual(new Date(2026, 8, 15, 12));
});

it.each([0, 23])('reports the day that was chosen, at hour %d too', async (hour) => {
  const onChange = jest.fn();
  const { onValueChange } = await openPicker(onChange);

  onValueChange({}, new Date(2026, 8, 7, hour, 30));

  expect(onChange).toHaveBeenCalledWith('2026-09-07');
});
