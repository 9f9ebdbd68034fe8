import type { ReactNode } from 'react';

import { LimitsEditor } from '@/components/cards/LimitsEditor';
import { QueryScreen } from '@/components/ui';
import { useCard } from '@/hooks/cards/useCardQueries';
import type { ScreenProps } from '@/types/navigation';

const TITLE = 'Edit limits';

export function CardLimitsScreen({ route }: ScreenProps<'CardLimits'>): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useCard(route.params.cardId)}>
      {(card) => <LimitsEditor title={TITLE} card={card} />}
    </QueryScreen>
  );
}
