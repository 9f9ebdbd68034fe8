import { type ReactNode, useState } from 'react';

import { OverrideRequestCard } from '@/components/cards/OverrideRequestCard';
import { EmptyState, PagedList, Screen, SegmentedControl } from '@/components/ui';
import { useLimitOverrides, useOverrideDecision } from '@/hooks/cards/useLimitOverrides';
import type { OverrideFilter } from '@/services/limitOverridesApi';

const FILTER_OPTIONS = [
  { value: 'requested', label: 'Waiting' },
  { value: 'closed', label: 'Earlier' },
] as const;

export function LimitOverridesScreen(): ReactNode {
  const [filter, setFilter] = useState<OverrideFilter>('requested');
  const query = useLimitOverrides(filter);
  const mutation = useOverrideDecision();
  const pending = mutation.isPending ? mutation.variables : undefined;
  return (
    <Screen
      title="Limit requests"
      isScrollable={false}
      headerBottom={
        <SegmentedControl
          label="Requests to show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={(override) => override.id}
        renderItem={(override) => (
          <OverrideRequestCard
            override={override}
            pendingDecision={pending?.overrideId === override.id ? pending.decision : undefined}
            onDecide={(decision) => mutation.submit({ overrideId: override.id, decision })}
          />
        )}
        empty={
          <EmptyState
            icon="hand-left-outline"
            title={filter === 'requested' ? 'No one is waiting' : 'No earlier requests'}
            message="A driver who reaches a limit can ask for extra. An approval covers one purchase within 24 hours."
          />
        }
      />
    </Screen>
  );
}
