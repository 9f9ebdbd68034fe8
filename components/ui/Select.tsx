import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { useTheme } from '@/hooks/useTheme';
import type { Option } from '@/types/option';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { useInputStyles } from './Input';
import { Text } from './Text';

interface SelectProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Shown while `value` matches no option. */
  placeholder?: string;
  hint?: string;
  errorMessage?: string;
}

/** Draws the field, and lays the platform's picker over it as an invisible touch target. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder = 'Choose…',
  hint,
  errorMessage,
}: SelectProps<Value>): ReactNode {
  const inputStyles = useInputStyles();
  const { isDark } = useTheme();
  const selectedOption = options.find((option) => option.value === value);

  function handleValueChange(newValue: unknown): void {
    const option = options.find((candidate) => candidate.value === newValue);
    if (option && option.value !== value) onChange(option.value);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View>
        <View aria-hidden style={[inputStyles.frame, !!errorMessage && inputStyles.invalid]}>
          <Text
            variant="bodyLarge"
            color={selectedOption ? 'text' : 'textHint'}
            numberOfLines={1}
            style={styles.value}
          >
            {selectedOption?.label ?? placeholder}
          </Text>
          <Icon name="chevron-down" size={18} color="textHint" />
        </View>
        <PickerSelect
          items={[...options]}
          value={selectedOption?.value ?? null}
          placeholder={selectedOption ? {} : { label: placeholder, value: null }}
          onValueChange={handleValueChange}
          darkTheme={isDark}
          fixAndroidTouchableBug
          pickerProps={{ accessibilityLabel: label }}
          touchableWrapperProps={{
            style: StyleSheet.absoluteFill,
            role: 'combobox',
            'aria-label': label,
            'aria-valuetext': selectedOption?.label ?? placeholder,
          }}
          style={PICKER_STYLES}
        >
          <View />
        </PickerSelect>
      </View>
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output> & Pick<SelectProps<string>, 'options' | 'placeholder'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      {...props}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: 10 } });

const PICKER_STYLES = StyleSheet.create({
  viewContainer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  headlessAndroidContainer: { flex: 1 },
  // TalkBack skips a view whose opacity is 0, which is the library's default.
  headlessAndroidPicker: { opacity: 0.01 },
  inputWeb: { flex: 1, opacity: 0 },
});
