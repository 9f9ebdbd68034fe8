import { type ReactNode, useState } from 'react';

import { CardRow } from '@/components/cards/CardRow';
import { PendingOverridesRow } from '@/components/cards/PendingOverridesRow';
import { Button, Chip, ChipRow, EmptyState, PagedList, Screen, SearchField } from '@/components/ui';
import { CARD_FILTERS } from '@/constants/cards';
import { useCards } from '@/hooks/cards/useCardQueries';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const [NO_FILTER] = CARD_FILTERS;

export function CardsScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof CARD_FILTERS)[number]>(NO_FILTER);
  const query = useCards(searchText, filter.statuses);
  const isFiltered = searchText !== '' || filter !== NO_FILTER;

  function clearFilters(): void {
    setSearchText('');
    setFilter(NO_FILTER);
  }

  return (
    <Screen
      title="Cards"
      isScrollable={false}
      headerRight={
        <Button label="Order card" icon="add" size="small" onPress={() => navigate('OrderCard')} />
      }
      headerBottom={
        <>
          <SearchField
            label="Search cards"
            placeholder="Driver or last 4"
            maxLength={100}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipRow>
            {CARD_FILTERS.map((option) => (
              <Chip
                key={option.label}
                role="radio"
                label={option.label}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      <PagedList
        query={query}
        keyExtractor={(card) => card.id}
        renderItem={(card) => <CardRow card={card} />}
        header={<PendingOverridesRow />}
        empty={
          isFiltered ? (
            <EmptyState
              icon="search-outline"
              title="No matching cards"
              message="Try another name, number or status."
              actionLabel="Show all cards"
              onAction={clearFilters}
            />
          ) : (
            <EmptyState
              icon="card-outline"
              title="No cards — order one"
              message="Give each driver a card with its own limits and fuels."
              actionLabel="Order your first card"
              onAction={() => navigate('OrderCard')}
            />
          )
        }
      />
    </Screen>
  );
}
