import { fireEvent, screen } from '@testing-library/react-native';
import PickerSelect from 'react-native-picker-select';

import type { Option } from '@/types/option';

/** Chooses an option of a Select. The platform's picker is native, so its callback is fired. */
export function selectOption(fieldLabel: string, optionLabel: string | RegExp): void {
  const picker = screen
    .UNSAFE_getAllByType(PickerSelect)
    .findLast(({ props }) => props.pickerProps.accessibilityLabel === fieldLabel);
  const option = picker?.props.items.find(({ label }: Option) =>
    typeof optionLabel === 'string' ? label === optionLabel : optionLabel.test(label),
  );
  if (!picker || !option) throw new Error(`No option "${optionLabel}" in select "${fieldLabel}"`);
  fireEvent(picker, 'valueChange', option.value);
}
