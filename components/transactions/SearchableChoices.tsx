import { type ReactNode, useState } from 'react';

import { QueryView, SearchField, SkeletonList, Text } from '@/components/ui';
import { type FilterSubject, useFilterOptions } from '@/hooks/transactions/useFilterOptions';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { type ChoiceListProps, RadioList } from './FilterChip';

const SEARCH_DELAY_MS = 250;

interface SearchableChoicesProps extends ChoiceListProps {
  subject: FilterSubject;
}

export function SearchableChoices({ subject, ...listProps }: SearchableChoicesProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const query = useFilterOptions(subject, search);
  return (
    <>
      <SearchField label={`Search ${subject}`} value={searchText} onChangeText={setSearchText} />
      <QueryView query={query} skeleton={<SkeletonList rowCount={3} />}>
        {({ options, hasMore }) => (
          <>
            <RadioList
              {...listProps}
              allLabel={search ? undefined : `All ${subject}`}
              options={options}
            />
            {(hasMore || options.length === 0) && (
              <Text color="textSecondary" align="center">
                {hasMore ? `Search to find more ${subject}.` : `No ${subject} found.`}
              </Text>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
