import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Schema } from '@/types/schema';
import { formatMoney } from '@/utils/money';

import { SpendingFigures } from './SpendingFigures';

interface TotalsCardProps {
  totals: Schema<'SpendingTotals'>;
  isFiltered: boolean;
}

export function TotalsCard({ totals, isFiltered }: TotalsCardProps): ReactNode {
  return (
    <Card testID="transaction-totals" style={styles.card}>
      <View accessible>
        <Text variant="label" color="textSecondary">
          {isFiltered ? 'Spent in this selection' : 'Spent to date'}
        </Text>
        <Text variant="largeTitle" isTabular>
          {formatMoney(totals.total)}
        </Text>
      </View>
      <Divider />
      <SpendingFigures totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
