import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';

import { Button, Card, ConfirmDialog, ListRow, QueryPlaceholder, Skeleton } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { useReceipt } from '@/hooks/receipts/useReceipt';
import { useCurrentUser, useFleetTimeZone } from '@/hooks/useCurrentUser';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Schema } from '@/types/schema';
import { formatDateTime } from '@/utils/dates';

type Transaction = Schema<'TransactionDetail'>;

/** Renders nothing for a transaction that has no paper receipt. */
export function ReceiptCard({ transaction }: { transaction: Transaction }): ReactNode {
  const { kind, status } = transaction;
  const hasReceipt = kind === 'purchase' && (status === 'posted' || status === 'pending');
  return hasReceipt && <PurchaseReceipt purchase={transaction} />;
}

function PurchaseReceipt({ purchase }: { purchase: Transaction }): ReactNode {
  const styles = useStyles();
  const timeZone = useFleetTimeZone();
  const isOwn = useCurrentUser().id === purchase.driver?.id;
  const { query, isSaving, addPhoto, removePhoto } = useReceipt(purchase.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const emptyText = isOwn ? 'Add a photo for your manager.' : 'No photo was added.';
  const buttonProps = { variant: 'secondary', size: 'small', needsNetwork: true } as const;

  function confirmRemoval(): void {
    setIsConfirming(false);
    removePhoto();
  }

  if (!query.data)
    return (
      <QueryPlaceholder query={query} skeleton={<Skeleton height={70} radius={RADIUS.lg} />} />
    );
  const { photo } = query.data;
  return (
    <Card style={styles.card}>
      <ListRow
        isPlain
        icon="receipt-outline"
        tone={photo ? 'success' : 'neutral'}
        title="Receipt"
        subtitle={photo ? `Added ${formatDateTime(photo.uploadedAt, timeZone)}` : emptyText}
      />
      {photo && (
        <Image
          accessible
          role="img"
          aria-label="Photo of the receipt"
          source={{ uri: photo.dataUrl }}
          style={[styles.photo, { aspectRatio: photo.width / photo.height }]}
        />
      )}
      {isOwn && (
        <View style={styles.actions}>
          {photo ? (
            <Button
              {...buttonProps}
              label="Remove photo"
              icon="trash-outline"
              isLoading={isSaving}
              onPress={() => setIsConfirming(true)}
            />
          ) : (
            <>
              <Button
                {...buttonProps}
                variant="primary"
                label="Take photo"
                icon="camera-outline"
                isLoading={isSaving}
                onPress={() => addPhoto('camera')}
              />
              <Button
                {...buttonProps}
                label="Choose photo"
                icon="images-outline"
                isDisabled={isSaving}
                onPress={() => addPhoto('library')}
              />
            </>
          )}
        </View>
      )}
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title="Remove this photo?"
        message="Your manager will no longer see it. You can add another."
        confirmLabel="Remove"
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, paddingVertical: SPACING.xs, paddingHorizontal: 14 },
  photo: {
    width: '100%',
    marginBottom: 10,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  actions: { gap: SPACING.sm, marginBottom: 10 },
}));
