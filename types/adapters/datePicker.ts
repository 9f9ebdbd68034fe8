import type { ComponentType } from 'react';

/** Dates are calendar days, as "2026-09-07". */
export interface DateInputProps {
  label: string;
  value: string;
  maximum: string;
  onChange: (value: string) => void;
}

export interface DatePickerAdapter {
  /** A compact control that shows `value` and opens the platform's calendar. */
  DateInput: ComponentType<DateInputProps>;
}
