import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, Divider, Sheet, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useAdapters } from '@/hooks/useAdapters';
import { useFleetTimeZone } from '@/hooks/useCurrentUser';
import {
  type DateRange,
  formatDateRange,
  getMonthStart,
  listDateRangePresets,
  moveRangeEnd,
} from '@/utils/dateRanges';
import { toDateOnly } from '@/utils/dates';

const RANGE_ENDS = [
  { end: 'startDate', label: 'From' },
  { end: 'endDate', label: 'To' },
] as const;

interface CustomRangeProps {
  initialRange: DateRange;
  today: string;
  onApply: (range: DateRange) => void;
}

function CustomRange({ initialRange, today, onApply }: CustomRangeProps): ReactNode {
  const { DateInput } = useAdapters().datePicker;
  const [range, setRange] = useState(initialRange);
  return (
    <>
      {RANGE_ENDS.map(({ end, label }) => (
        <View key={end} style={styles.field}>
          <Text variant="rowTitle">{label}</Text>
          <DateInput
            label={label}
            value={range[end]}
            maximum={today}
            onChange={(date) => setRange(moveRangeEnd(range, end, date))}
          />
        </View>
      ))}
      <Button label="Use these dates" onPress={() => onApply(range)} />
    </>
  );
}

interface DateRangeChipProps {
  /** Undefined means all time. */
  value: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
  allowsAllTime?: boolean;
}

/** A chip that opens a sheet with preset and custom ranges of the fleet's days. */
export function DateRangeChip({
  value,
  onChange,
  allowsAllTime = true,
}: DateRangeChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [chosenPresetLabel, setChosenPresetLabel] = useState<string>();
  const today = toDateOnly(new Date(), useFleetTimeZone());
  const valueLabel = value && formatDateRange(value, today, chosenPresetLabel);

  function applyRange(range: DateRange | undefined, presetLabel?: string): void {
    setChosenPresetLabel(presetLabel);
    setIsOpen(false);
    onChange(range);
  }

  return (
    <>
      <Chip
        label={valueLabel ?? 'Dates'}
        aria-label={`Dates: ${valueLabel ?? 'All time'}`}
        trailingIcon="chevron-down"
        isSelected={!!value}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Dates">
        <View role="radiogroup" aria-label="Date range" style={styles.presets}>
          {allowsAllTime && (
            <Chip
              role="radio"
              label="All time"
              isSelected={!value}
              onPress={() => applyRange(undefined)}
            />
          )}
          {listDateRangePresets(today).map(({ label, ...range }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={label === valueLabel}
              onPress={() => applyRange(range, label)}
            />
          ))}
        </View>
        <Divider />
        <CustomRange
          initialRange={value ?? { startDate: getMonthStart(today), endDate: today }}
          today={today}
          onApply={applyRange}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 },
  field: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
