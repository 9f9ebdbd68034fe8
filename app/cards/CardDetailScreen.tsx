import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import {
  CancelOrderButton,
  CardToggle,
  CardWarnings,
  RelatedCards,
} from '@/components/cards/CardControls';
import { CardHistory } from '@/components/cards/CardHistory';
import { CardUsagePanel } from '@/components/cards/CardUsagePanel';
import { CardVisual, CardVisualSkeleton } from '@/components/cards/CardVisual';
import { OrderTracker } from '@/components/cards/OrderTracker';
import { ListRow, QueryView, Screen, SectionHeader } from '@/components/ui';
import { useCard } from '@/hooks/cards/useCardQueries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/types/navigation';
import { canPurchase, isCurrentCard } from '@/utils/cards';

export function CardDetailScreen({ route }: ScreenProps<'CardDetail'>): ReactNode {
  const { cardId } = route.params;
  const { navigate } = useAppNavigation();
  const queryClient = useQueryClient();
  const query = useCard(cardId);
  return (
    <Screen
      title="Card details"
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['cards'] })}
    >
      <QueryView query={query} skeleton={<CardVisualSkeleton />}>
        {(card) => (
          <>
            <CardVisual card={card} />
            <CardWarnings card={card} />
            <CardToggle card={card} />
            <OrderTracker card={card} />
            <RelatedCards card={card} />
            {(isCurrentCard(card) || canPurchase(card)) && (
              <>
                <SectionHeader
                  title="Limits"
                  actionLabel={isCurrentCard(card) ? 'Edit limits' : undefined}
                  onAction={() => navigate('CardLimits', { cardId })}
                />
                <CardUsagePanel card={card} />
              </>
            )}
            {card.status !== 'ordered' && card.status !== 'cancelled' && (
              <ListRow
                icon="receipt-outline"
                title="Transactions"
                subtitle="Purchases and declines on this card"
                onPress={() => navigate('Transactions', { cardId })}
              />
            )}
            {(card.status === 'active' || card.status === 'disabled') && (
              <ListRow
                icon="swap-horizontal"
                title="Replace card"
                subtitle="Lost, stolen or damaged"
                onPress={() => navigate('ReplaceCard', { cardId })}
              />
            )}
            <CancelOrderButton card={card} />
            <CardHistory cardId={cardId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
