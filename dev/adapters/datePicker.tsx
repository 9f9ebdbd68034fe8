import type { ReactNode } from 'react';

import { FONTS, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DateInputProps, DatePickerAdapter } from '@/types/adapters/datePicker';

const MINIMUM_DATE = '2000-01-01';

function DateInput({ label, value, maximum, onChange }: DateInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      required
      aria-label={label}
      value={value}
      min={MINIMUM_DATE}
      max={maximum}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        height: MIN_TOUCH_TARGET,
        paddingInline: SPACING.md,
        border: 0,
        borderRadius: RADIUS.md,
        background: colors.muted,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `15px ${FONTS.medium}`,
      }}
    />
  );
}

export const datePicker: DatePickerAdapter = { DateInput };
