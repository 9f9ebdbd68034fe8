import type { ReactNode } from 'react';

import { DateRangeChip } from '@/components/dates/DateRangeChip';
import { Chip, ChipRow } from '@/components/ui';
import { FUEL_OPTIONS } from '@/constants/fuels';
import type { TransactionFilters } from '@/hooks/transactions/useTransactionFilters';
import { useIsManager } from '@/hooks/useCurrentUser';
import type { Schema } from '@/types/schema';
import { formatCardName } from '@/utils/cards';

import { FilterChip, RadioList } from './FilterChip';
import { SearchableChoices } from './SearchableChoices';

interface FilterBarProps {
  filters: TransactionFilters;
  /** Any row of the result. It names a card or a driver that was given only by id. */
  sample: Schema<'TransactionItem'> | undefined;
  onChange: (changes: TransactionFilters) => void;
  /** Omitted while no filter is set. */
  onClear?: () => void;
}

export function FilterBar({ filters, sample, onChange, onClear }: FilterBarProps): ReactNode {
  const isManager = useIsManager();
  const { dates, card, driver, fuel } = filters;
  return (
    <ChipRow>
      {onClear && <Chip label="Clear" aria-label="Clear filters" icon="close" onPress={onClear} />}
      <DateRangeChip value={dates} onChange={(range) => onChange({ dates: range })} />
      {isManager && (
        <>
          <FilterChip
            name="Card"
            choice={card && { label: sample && formatCardName(sample.card.last4), ...card }}
            onChange={(choice) => onChange({ card: choice })}
            renderChoices={(props) => <SearchableChoices subject="cards" {...props} />}
          />
          <FilterChip
            name="Driver"
            choice={driver && { label: sample?.driver?.name, ...driver }}
            onChange={(choice) => onChange({ driver: choice })}
            renderChoices={(props) => <SearchableChoices subject="drivers" {...props} />}
          />
        </>
      )}
      <FilterChip
        name="Fuel"
        choice={fuel}
        onChange={(choice) => onChange({ fuel: choice })}
        renderChoices={(props) => (
          <RadioList {...props} allLabel="All fuels" options={FUEL_OPTIONS} />
        )}
      />
    </ChipRow>
  );
}
