import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Option } from '@/types/option';

import { Checkbox } from './Checkbox';
import { Chip } from './Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { ToggleRow } from './Toggle';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame hint={hint} errorMessage={fieldState.error?.message}>
      <Checkbox label={label} value={field.value} onValueChange={field.onChange} />
    </FieldFrame>
  );
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame errorMessage={fieldState.error?.message}>
      <ToggleRow
        isPlain
        title={label}
        subtitle={hint}
        value={field.value}
        onValueChange={field.onChange}
      />
    </FieldFrame>
  );
}

/** A multiple choice whose value is an array in the order of `options`. */
export function ChipGroupField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Values, Output> & { options: readonly Option[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: string[] = field.value;

  function toggleValue(toggledValue: string): void {
    const values = options.map((option) => option.value);
    field.onChange(
      values.filter((value) => selectedValues.includes(value) !== (value === toggledValue)),
    );
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View style={styles.chips}>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              icon={isSelected ? 'checkmark' : 'add'}
              isSelected={isSelected}
              onPress={() => toggleValue(option.value)}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
