import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui';
import { useLimitOverrides } from '@/hooks/cards/useLimitOverrides';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatMoney } from '@/utils/money';

/** Renders nothing unless a driver is waiting for a decision. */
export function PendingOverridesRow(): ReactNode {
  const { navigate } = useAppNavigation();
  const [newest, ...others] = useLimitOverrides('requested').data?.items ?? [];
  if (!newest) return null;
  return (
    <ListRow
      icon="hand-left-outline"
      tone="warning"
      title={
        others.length === 0
          ? `${newest.driver.name} asks for ${formatMoney(newest.amount)} extra`
          : `${others.length + 1} drivers ask for extra`
      }
      subtitle="Waiting for your answer"
      onPress={() => navigate('LimitOverrides')}
    />
  );
}
