import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { Figure } from '@/components/figures/Figure';
import { Card, Chip, ChipRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Schema } from '@/types/schema';
import { formatDateOnly } from '@/utils/dates';
import { formatMoney, formatWholeMoney } from '@/utils/money';
import { formatRoundedGallons } from '@/utils/transactions';

function formatGallonCount(gallons: number): string {
  return `${formatRoundedGallons(String(gallons))} gal`;
}

const MONEY_FORMATS = { formatValue: formatMoney, formatAxisValue: formatWholeMoney };
const METRICS = [
  { field: 'total', label: 'Spending', title: 'Spending', ...MONEY_FORMATS },
  {
    field: 'gallons',
    label: 'Gallons',
    title: 'Gallons',
    formatValue: formatGallonCount,
    formatAxisValue: formatGallonCount,
  },
  { field: 'discountTotal', label: 'Discounts', title: 'Discounts', ...MONEY_FORMATS },
  { field: 'missedSavings', label: 'Missed', title: 'Missed savings', ...MONEY_FORMATS },
] as const;
const PERIOD_PREFIXES = { day: '', week: 'Week from ', month: 'Month from ' };

export function SavingsChart({ report }: { report: Schema<'SavingsReport'> }): ReactNode {
  const [metric, setMetric] = useState<(typeof METRICS)[number]>(METRICS[0]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const title = `${metric.title} by ${report.interval}`;
  const points = report.periods.map(({ startDate, totals }) => ({
    label: formatDateOnly(startDate, { hasYear: report.interval === 'month' }),
    value: Number(totals[metric.field]),
  }));
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  return (
    <>
      <ChipRow>
        {METRICS.map((option) => (
          <Chip
            key={option.field}
            role="radio"
            label={option.label}
            isSelected={option === metric}
            onPress={() => setMetric(option)}
          />
        ))}
      </ChipRow>
      <Card style={styles.card}>
        <Figure
          label={selectedPoint ? PERIOD_PREFIXES[report.interval] + selectedPoint.label : title}
          value={metric.formatValue(selectedPoint?.value ?? Number(report.totals[metric.field]))}
        />
        <BarChart
          label={title}
          points={points}
          formatValue={metric.formatAxisValue}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
