import type { ReactNode } from 'react';

import { ReplacementEditor } from '@/components/cards/ReplacementEditor';
import { QueryScreen } from '@/components/ui';
import { useCard } from '@/hooks/cards/useCardQueries';
import type { ScreenProps } from '@/types/navigation';

const TITLE = 'Replace card';

export function ReplaceCardScreen({ route }: ScreenProps<'ReplaceCard'>): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useCard(route.params.cardId)}>
      {(card) => <ReplacementEditor title={TITLE} card={card} />}
    </QueryScreen>
  );
}
