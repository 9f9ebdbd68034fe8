import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TransactionRow } from '@/components/transactions/TransactionRow';
import { Banner, Button, Card, ConfirmDialog } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useCardAction } from '@/hooks/cards/useCardAction';
import { useMarkReviewed } from '@/hooks/savings/useReviewQueue';
import type { Schema } from '@/types/schema';
import { formatMoney } from '@/utils/money';

export function FlaggedPurchaseCard({
  transaction,
  flags,
  isCardEnabled,
}: Schema<'FlaggedPurchase'>): ReactNode {
  const markReviewed = useMarkReviewed();
  const cardAction = useCardAction(transaction.card.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const cardLabel = isCardEnabled ? 'Disable card' : 'Card is off';

  function confirmDisabling(): void {
    setIsConfirming(false);
    cardAction.submit('disable');
  }

  return (
    <Card style={styles.card}>
      {/* Every row of the queue needs a review, so the row shows its fuel in place of that badge. */}
      <TransactionRow isPlain transaction={{ ...transaction, needsReview: false }} />
      <Banner tone="warning" icon="flag" message={flags.map(({ reason }) => reason).join('\n')} />
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button
            label={cardLabel}
            aria-label={`${cardLabel}, ending in ${transaction.card.last4}`}
            variant={isCardEnabled ? 'dangerOutline' : 'secondary'}
            size="small"
            needsNetwork
            isDisabled={!isCardEnabled}
            isLoading={cardAction.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </View>
        <View style={styles.action}>
          <Button
            label="Mark reviewed"
            aria-label={`Mark reviewed: ${transaction.stationName}, ${formatMoney(transaction.total)}`}
            size="small"
            needsNetwork
            isLoading={markReviewed.isPending}
            onPress={() => markReviewed.submit(transaction.id)}
          />
        </View>
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={`Disable the card ending in ${transaction.card.last4}?`}
        message="It stops working at the pump right away. You can manage it from Cards."
        confirmLabel="Disable"
        onConfirm={confirmDisabling}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingHorizontal: 14, paddingBottom: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  action: { flexGrow: 1 },
});
