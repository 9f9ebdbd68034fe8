import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { StationSearchState } from '@/hooks/finder/useStationSearch';
import { useTheme } from '@/hooks/useTheme';
import { getErrorMessage } from '@/services/apiError';
import { formatCount } from '@/utils/text';

export function ResultsFooter({ search }: { search: StationSearchState }): ReactNode {
  const { query, results } = search;
  const { colors } = useTheme();
  const shownCount = results?.stations.length ?? 0;
  const totalCount = results?.firstPage.totalCount ?? 0;
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label="Loading more" color={colors.accent} />
      )}
      {query.isFetchNextPageError && !query.isFetching && (
        <Banner
          tone="danger"
          message={getErrorMessage(query.error)}
          actionLabel="Retry"
          onAction={() => void query.fetchNextPage()}
        />
      )}
      {shownCount < totalCount && (
        <Text variant="caption" color="textSecondary" align="center">
          Showing the best {shownCount} of {formatCount(totalCount, 'station')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm, paddingVertical: SPACING.md } });
