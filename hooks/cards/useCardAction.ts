import { useQueryClient } from '@tanstack/react-query';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { applyCardAction } from '@/services/cardsApi';
import type { CardAction, CardDetail, CardSummary } from '@/types/cards';

/** The queries that show a card or depend on one. */
export const CARD_QUERY_KEYS = [['cards'], ['my-card'], ['users'], ['stations']];

const SUCCESS_MESSAGES: Record<CardAction, string> = {
  activate: 'Card activated',
  cancel: 'Card order cancelled',
  disable: 'Card disabled',
  enable: 'Card enabled',
};

export function useCardAction(cardId: string): ApiMutation<CardSummary, CardAction> {
  const queryClient = useQueryClient();
  return useApiMutation({
    send: (action: CardAction) => applyCardAction(cardId, action),
    invalidates: CARD_QUERY_KEYS,
    successMessage: (_, action) => SUCCESS_MESSAGES[action],
    onSuccess: (card) =>
      queryClient.setQueryData<CardDetail>(
        ['cards', 'detail', card.id],
        (detail) => detail && { ...detail, ...card },
      ),
    // A refusal usually means that someone else changed the card.
    onError: () =>
      CARD_QUERY_KEYS.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey })),
  });
}
