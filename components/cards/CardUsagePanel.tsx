import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/figures/Figure';
import { Card, DetailRow, Divider, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { CardSummary } from '@/types/cards';
import { formatFuels } from '@/utils/cards';
import { formatMoney, formatWholeMoney } from '@/utils/money';

import { UsageBar } from './UsageBar';

interface PeriodUsageProps {
  label: string;
  left: string;
  spent: string;
  limit: string;
}

function PeriodUsage({ label, left, spent, limit }: PeriodUsageProps): ReactNode {
  const isLargeText = useIsLargeText();
  const usageText = `${formatMoney(spent)} of ${formatWholeMoney(limit)} spent`;
  return (
    <View style={[styles.period, isLargeText && styles.widePeriod]}>
      <Figure
        label={label}
        value={formatMoney(left)}
        color={Number(left) === 0 ? 'danger' : 'text'}
      />
      <UsageBar spent={spent} limit={limit} height={6} />
      <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {usageText}
      </Text>
    </View>
  );
}

export function CardUsagePanel({ card }: { card: CardSummary }): ReactNode {
  const { usage } = card;
  return (
    <Card style={styles.panel}>
      <View style={styles.periods}>
        <PeriodUsage
          label="Left today"
          left={usage.leftToday}
          spent={usage.spentToday}
          limit={card.dailyLimit}
        />
        <PeriodUsage
          label="Left this month"
          left={usage.leftThisMonth}
          spent={usage.spentThisMonth}
          limit={card.monthlyLimit}
        />
      </View>
      <Divider />
      <View>
        <DetailRow label="Per purchase" value={`Up to ${formatWholeMoney(card.perTxnLimit)}`} />
        <DetailRow label="Fuels" value={formatFuels(card.effectiveFuels)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  periods: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg, marginBottom: SPACING.sm },
  period: { flexGrow: 1, flexBasis: 135, gap: 6 },
  widePeriod: { flexBasis: '100%' },
});
