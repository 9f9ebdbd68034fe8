import { type ReactNode, useState } from 'react';

import { Banner, Button, ConfirmDialog, ListRow, ToggleRow } from '@/components/ui';
import { useCardAction } from '@/hooks/cards/useCardAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CardDetail } from '@/types/cards';
import { canPurchase, expandCardMask, formatCardName, listCardWarnings } from '@/utils/cards';

interface CardProps {
  card: CardDetail;
}

export function CardWarnings({ card }: CardProps): ReactNode {
  return listCardWarnings(card).map((message) => (
    <Banner key={message} tone="warning" message={message} />
  ));
}

export function CardToggle({ card }: CardProps): ReactNode {
  const action = useCardAction(card.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isEnabled = canPurchase(card);
  const isUsable = isEnabled && listCardWarnings(card).length === 0;
  if (!isEnabled && card.state !== 'disabled') return null;

  function handleChange(shouldEnable: boolean): void {
    // A replaced card cannot be enabled again, so disabling it needs a confirmation.
    if (card.status === 'replaced') setIsConfirming(true);
    else action.submit(shouldEnable ? 'enable' : 'disable');
  }

  return (
    <>
      <ToggleRow
        title="Enable card"
        subtitle={isUsable ? 'Works at the pump' : 'Declined at the pump'}
        icon={isEnabled ? 'lock-open-outline' : 'lock-closed-outline'}
        tone={isUsable ? 'success' : 'danger'}
        value={isEnabled}
        isDisabled={action.isPending}
        onValueChange={handleChange}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Disable this card for good?"
        message="A replaced card can't be enabled again. The driver can't buy fuel until the new card is activated."
        confirmLabel="Disable card"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          action.submit('disable');
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Links to the card that this one replaces and the card that replaces it. */
export function RelatedCards({ card }: CardProps): ReactNode {
  const { replace } = useAppNavigation();
  const { replacedBy, replaces } = card;
  return (
    <>
      {replacedBy && (
        <ListRow
          icon="card-outline"
          title="Replacement card"
          subtitle={expandCardMask(formatCardName(replacedBy.last4))}
          onPress={() => replace('CardDetail', { cardId: replacedBy.id })}
        />
      )}
      {replaces && card.status === 'ordered' && (
        <ListRow
          icon="swap-horizontal"
          tone="neutral"
          title={`Replaces card ${replaces.last4}`}
          subtitle={
            card.isReplacedCardEnabled
              ? 'It works until this card is activated'
              : 'It no longer works'
          }
          onPress={() => replace('CardDetail', { cardId: replaces.id })}
        />
      )}
    </>
  );
}

export function CancelOrderButton({ card }: CardProps): ReactNode {
  const action = useCardAction(card.id);
  const [isConfirming, setIsConfirming] = useState(false);
  if (card.status !== 'ordered') return null;
  const consequence = card.isReplacedCardEnabled ? ' The damaged card stays in use.' : '';
  return (
    <>
      <Button
        label="Cancel order"
        variant="dangerOutline"
        needsNetwork
        isLoading={action.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Cancel this order?"
        message={`This card can never be activated, even if it still arrives.${consequence}`}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep the order"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          action.submit('cancel');
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
