import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/theme';
import type { StationSearchState } from '@/hooks/finder/useStationSearch';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/hooks/useTheme';
import type { SearchCriteria, Station } from '@/types/finder';
import { findBestStationId } from '@/utils/stations';

import { PositionBanner } from './PositionBanner';
import { ResultsControls } from './ResultsControls';
import { ResultsFooter } from './ResultsFooter';
import { ResultsStatus } from './ResultsStatus';
import { StationCard } from './StationCard';

interface StationListProps {
  search: StationSearchState;
  criteria: SearchCriteria;
  bottomInset: number;
  onStationPress: (station: Station) => void;
}

export function StationList({
  search,
  criteria,
  bottomInset,
  onStationPress,
}: StationListProps): ReactNode {
  const { colors } = useTheme();
  const { query, results } = search;
  const pullToRefresh = usePullToRefresh(async () => query.isEnabled && query.refetch());
  const bestStationId = useMemo(() => findBestStationId(results?.stations ?? []), [results]);

  const listRef = useRef<FlashListRef<Station>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [criteria]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={results?.stations}
      keyExtractor={(station) => station.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <StationCard station={item} isBest={item.id === bestStationId} onPress={onStationPress} />
        </View>
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...pullToRefresh} tintColor={colors.textHint} />}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <View style={styles.header}>
          <ResultsControls criteria={criteria} page={results?.firstPage} />
          {!criteria.start && <PositionBanner />}
          <ResultsStatus search={search} criteria={criteria} />
        </View>
      }
      ListFooterComponent={<ResultsFooter search={search} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
  row: { paddingTop: SPACING.sm },
});
