import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { Figure } from '@/components/figures/Figure';
import { SpendingFigures } from '@/components/transactions/SpendingFigures';
import { Card, Divider } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Schema } from '@/types/schema';
import { formatDateOnly } from '@/utils/dates';
import { formatMoney, formatWholeMoney } from '@/utils/money';

type SpendingCardProps = Pick<Schema<'Dashboard'>, 'spending' | 'dailySpending'>;

export function SpendingCard({ spending, dailySpending }: SpendingCardProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const isLargeText = useIsLargeText();
  const points = dailySpending.map(({ date, total }) => ({
    label: formatDateOnly(date),
    value: Number(total),
  }));
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.row]}>
        <Figure
          label={`Spent in the last ${points.length} days`}
          value={formatMoney(spending.total)}
        />
        {selectedPoint && (
          <Figure
            variant="rowTitle"
            color="accent"
            align={isLargeText ? 'left' : 'right'}
            label={selectedPoint.label}
            value={formatMoney(selectedPoint.value)}
          />
        )}
      </View>
      <BarChart
        label="Spending by day"
        points={points}
        formatValue={formatWholeMoney}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Divider />
      <SpendingFigures totals={spending} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
