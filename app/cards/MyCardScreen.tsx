import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CardUsagePanel } from '@/components/cards/CardUsagePanel';
import { CardVisual, CardVisualSkeleton } from '@/components/cards/CardVisual';
import { OrderTracker } from '@/components/cards/OrderTracker';
import { OverridePanel } from '@/components/cards/OverridePanel';
import { PushOffer } from '@/components/notifications/PushOffer';
import { RecentTransactions } from '@/components/transactions/RecentTransactions';
import { Banner, EmptyState, QueryView, Screen } from '@/components/ui';
import { useOwnCard } from '@/hooks/cards/useCardQueries';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useCurrentUser';

function NoCardState(): ReactNode {
  const { id, role } = useCurrentUser();
  const { navigate } = useAppNavigation();
  const content =
    role === 'manager'
      ? {
          message: 'Order a card for yourself to buy fuel.',
          actionLabel: 'Order card',
          onAction: () => navigate('OrderCard', { driverId: id }),
        }
      : { message: 'Ask your fleet manager to order one for you. It will show up here.' };
  return <EmptyState icon="card-outline" title="You don't have a card yet" {...content} />;
}

export function MyCardScreen(): ReactNode {
  const { id: driverId, role } = useCurrentUser();
  const queryClient = useQueryClient();
  const query = useOwnCard();
  const refreshAll = () =>
    Promise.all([query.refetch(), queryClient.invalidateQueries({ queryKey: ['transactions'] })]);
  return (
    <Screen title="My card" onRefresh={refreshAll}>
      <QueryView query={query} skeleton={<CardVisualSkeleton />}>
        {(driverCard) => {
          const { card, previousCard } = driverCard;
          if (!card) return <NoCardState />;
          return (
            <>
              <CardVisual card={card} />
              {card.status === 'disabled' ? (
                <Banner
                  tone="danger"
                  icon="lock-closed"
                  title="Your card is turned off"
                  message={`It will be declined at the pump. ${role === 'manager' ? 'Turn it on under Cards.' : 'Ask your fleet manager to turn it on.'}`}
                />
              ) : (
                <OverridePanel driverCard={driverCard} />
              )}
              {previousCard && (
                <Banner
                  message={`Keep using the card ending in ${previousCard.last4} until you activate this one.`}
                />
              )}
              <OrderTracker card={card} />
              <CardUsagePanel card={card} />
              <PushOffer />
              <RecentTransactions driverId={driverId} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
