import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import type { Page, PagedQuery } from '@/hooks/usePagedQuery';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/hooks/useTheme';
import { getErrorMessage } from '@/services/apiError';

import { Banner } from './Banner';
import { QueryPlaceholder, StaleDataBanner } from './QueryView';

interface PagedListProps<Response extends Page> {
  query: PagedQuery<Response>;
  renderItem: (item: Response['items'][number], index: number) => ReactNode;
  keyExtractor: (item: Response['items'][number]) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

export function PagedList<Response extends Page>({
  query,
  renderItem,
  keyExtractor,
  header,
  footer,
  empty,
}: PagedListProps<Response>): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useBottomClearance() + SPACING.xxl;
  const pullToRefresh = usePullToRefresh(query.refetch);
  const { isFetchNextPageError } = query;
  const hasRows = Boolean(query.data?.items.length);
  const listState = { ...query, error: isFetchNextPageError ? null : query.error };

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !isFetchNextPageError) void query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data?.items}
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...pullToRefresh} tintColor={colors.textHint} />}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ListHeaderComponentStyle={hasRows ? undefined : styles.filling}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* An empty first child makes the gap appear only above actual content. */}
          <View />
          <StaleDataBanner query={listState} />
          {header}
          {query.data ? !hasRows && empty : <QueryPlaceholder query={listState} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.row}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading more" color={colors.accent} />
          )}
          {isFetchNextPageError && !query.isFetching && (
            <Banner
              tone="danger"
              message={getErrorMessage(query.error)}
              actionLabel="Retry"
              onAction={() => void query.fetchNextPage()}
            />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  filling: { flexGrow: 1 },
  header: { flexGrow: 1, gap: SPACING.md },
  row: { paddingTop: SPACING.md },
});
