import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Sheet, Text, Touchable } from '@/components/ui';
import { CONTROL_HEIGHT, SPACING } from '@/constants/theme';
import type { FilterChoice } from '@/hooks/transactions/useTransactionFilters';
import { expandCardMask } from '@/utils/cards';

export interface ChoiceListProps<Value extends string = string> {
  value: Value | undefined;
  onChoose: (choice: FilterChoice<Value> | undefined) => void;
}

interface FilterChipProps<Value extends string> {
  name: string;
  choice: FilterChoice<Value> | undefined;
  onChange: (choice: FilterChoice<Value> | undefined) => void;
  renderChoices: (props: ChoiceListProps<Value>) => ReactNode;
}

/** A chip that opens a sheet of choices, which closes when one is made. */
export function FilterChip<Value extends string>({
  name,
  choice,
  onChange,
  renderChoices,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const choiceLabel = choice && (choice.label ?? `One ${name.toLowerCase()}`);

  function handleChoose(newChoice: FilterChoice<Value> | undefined): void {
    setIsOpen(false);
    onChange(newChoice);
  }

  return (
    <>
      <Chip
        label={choiceLabel ?? name}
        aria-label={`${name}: ${expandCardMask(choiceLabel ?? 'All')}`}
        trailingIcon="chevron-down"
        isSelected={!!choice}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={name}>
        {renderChoices({ value: choice?.value, onChoose: handleChoose })}
      </Sheet>
    </>
  );
}

interface RadioListProps<Value extends string> extends ChoiceListProps<Value> {
  /** The label of the first row, which removes the filter. Without it there is no such row. */
  allLabel?: string;
  options: readonly { value: Value; label: string; description?: string }[];
}

export function RadioList<Value extends string>({
  allLabel,
  options,
  value,
  onChoose,
}: RadioListProps<Value>): ReactNode {
  const allRows = allLabel ? [{ value: undefined, label: allLabel, description: undefined }] : [];
  return (
    <View role="radiogroup">
      {[...allRows, ...options].map((row) => (
        <Touchable
          key={row.value ?? 'all'}
          role="radio"
          aria-label={expandCardMask([row.label, row.description].filter(Boolean).join(', '))}
          aria-checked={row.value === value}
          onPress={() => onChoose(row.value && { value: row.value, label: row.label })}
          style={styles.row}
        >
          <View style={styles.text}>
            <Text variant="rowTitle">{row.label}</Text>
            {!!row.description && (
              <Text variant="caption" color="textSecondary">
                {row.description}
              </Text>
            )}
          </View>
          <Icon
            name={row.value === value ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={row.value === value ? 'accent' : 'controlBorder'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
