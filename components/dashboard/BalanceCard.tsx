import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/figures/Figure';
import { FigureRow } from '@/components/figures/FigureRow';
import { Text } from '@/components/ui';
import { DARK_COLORS } from '@/constants/colors';
import { GRADIENTS, RADIUS, SPACING } from '@/constants/theme';
import type { Schema } from '@/types/schema';
import { formatMoney, formatWholeMoney, toCents } from '@/utils/money';
import { formatCount } from '@/utils/text';

// The card is dark in both themes.
const HOLD_COLOR = DARK_COLORS.warning;
const CREDIT_FIGURE = { variant: 'heading', color: 'onHero' } as const;

interface BalanceCardProps {
  dashboard: Schema<'Dashboard'>;
}

function calculatePercent(amount: string, creditLimit: string): number {
  const fraction = Number(amount) / Number(creditLimit) || 0;
  return Math.min(Math.max(fraction, 0), 1) * 100;
}

function CreditGauge({ dashboard }: BalanceCardProps): ReactNode {
  const { balance, creditLimit, holds, isCreditLow } = dashboard;
  const usedPercent = calculatePercent(balance, creditLimit);
  const heldPercent = calculatePercent(holds.amount, creditLimit);
  const usedColor = isCreditLow ? DARK_COLORS.danger : DARK_COLORS.accent;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Credit used"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(usedPercent)}
      style={styles.gauge}
    >
      <View style={{ width: `${usedPercent}%`, backgroundColor: usedColor }} />
      {holds.count > 0 && <View style={[styles.heldSegment, { width: `${heldPercent}%` }]} />}
    </View>
  );
}

export function BalanceCard({ dashboard }: BalanceCardProps): ReactNode {
  const { balance, creditLimit, availableCredit, holds } = dashboard;
  return (
    <LinearGradient colors={GRADIENTS.slate} style={styles.card} testID="balance-card">
      <Figure
        variant="hero"
        color="onHero"
        label={toCents(balance) < 0 ? 'Current balance (in your favor)' : 'Current balance'}
        value={formatMoney(balance)}
      />
      <CreditGauge dashboard={dashboard} />
      <FigureRow
        figures={[
          { ...CREDIT_FIGURE, label: 'Available credit', value: formatMoney(availableCredit) },
          {
            ...CREDIT_FIGURE,
            label: 'Credit limit',
            value: formatWholeMoney(creditLimit),
            align: 'right',
          },
        ]}
      />
      {holds.count > 0 && (
        <View accessible style={styles.holds}>
          <View style={styles.holdDot} />
          <Text variant="caption" color="onHeroSecondary" style={styles.holdLabel}>
            {formatCount(holds.count, 'pending hold')}
          </Text>
          <Text variant="label" color="onHero" isTabular>
            {formatMoney(holds.amount)}
          </Text>
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: DARK_COLORS.border,
  },
  gauge: {
    flexDirection: 'row',
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.heroOverlay,
    overflow: 'hidden',
  },
  heldSegment: { minWidth: SPACING.xs, backgroundColor: HOLD_COLOR },
  holds: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: DARK_COLORS.heroOverlay,
  },
  holdDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: HOLD_COLOR },
  holdLabel: { flex: 1 },
});
