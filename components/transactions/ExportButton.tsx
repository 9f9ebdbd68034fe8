import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useFileSharing } from '@/hooks/useFileSharing';
import { useTheme } from '@/hooks/useTheme';
import type { TransactionQuery } from '@/services/transactionsApi';

/** Shares the transactions that `query` selects as a CSV file. */
export function ExportButton({ query }: { query: TransactionQuery }): ReactNode {
  const { colors } = useTheme();
  const { share, isPending } = useFileSharing();
  const { startDate, endDate, cardId, driverId, fuel } = query;

  function shareCsv(): void {
    share({
      path: '/transactions/export',
      query: { startDate, endDate, cardId, driverId, fuel },
      fileName: `${['transactions', startDate, endDate].filter(Boolean).join('_')}.csv`,
      mimeType: 'text/csv',
    });
  }

  if (isPending) {
    return (
      <ActivityIndicator aria-label="Exporting" color={colors.accent} style={styles.spinner} />
    );
  }
  return <IconButton icon="share-outline" variant="muted" label="Export CSV" onPress={shareCsv} />;
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
});
