import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Figure } from '@/components/figures/Figure';
import { Card, Divider } from '@/components/ui';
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
      <Figure
        variant="largeTitle"
        label={isFiltered ? 'Spent in this selection' : 'Spent to date'}
        value={formatMoney(totals.total)}
      />
      <Divider />
      <SpendingFigures totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
