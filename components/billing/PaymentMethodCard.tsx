import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Card, ConfirmDialog, ListRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDefaultMethodChange, useMethodRemoval } from '@/hooks/billing/usePaymentMethods';
import type { PaymentMethod } from '@/types/billing';
import { describeAccount } from '@/utils/invoices';

export function PaymentMethodCard({ method }: { method: PaymentMethod }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const defaultChange = useDefaultMethodChange();
  const removal = useMethodRemoval();
  const accountName = `account ending in ${method.last4}`;

  function confirmRemoval(): void {
    setIsConfirming(false);
    removal.submit(method.id);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        isPlain
        title={method.bankName}
        subtitle={describeAccount(method)}
        icon="business-outline"
        tone={method.isDefault ? 'primary' : 'neutral'}
      >
        <Text variant="caption" color="textSecondary">
          {method.holderName}
        </Text>
      </ListRow>
      <View style={styles.actions}>
        {method.isDefault ? (
          <Badge label="Default" tone="success" icon="checkmark" />
        ) : (
          <Button
            label="Make default"
            aria-label={`Make default: ${accountName}`}
            variant="secondary"
            size="small"
            needsNetwork
            isLoading={defaultChange.isPending}
            onPress={() => defaultChange.submit(method.id)}
          />
        )}
        <Button
          label="Remove"
          aria-label={`Remove ${accountName}`}
          variant="ghost"
          size="small"
          needsNetwork
          isLoading={removal.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Remove this account?"
        message={`You won't be able to pay from the ${method.bankName} ${accountName}. Past payments stay on their invoices.`}
        confirmLabel="Remove bank account"
        isDestructive
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
