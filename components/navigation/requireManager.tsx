import type { ComponentType, ReactNode } from 'react';

import { EmptyState, Screen } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsManager } from '@/hooks/useCurrentUser';

function AccessRefused(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <Screen title="Managers only">
      <EmptyState
        icon="lock-closed"
        tone="warning"
        title="Access refused"
        message="Only fleet managers can open this. If you need it, ask your fleet manager."
        actionLabel="Find fuel"
        onAction={() => navigate('Finder')}
      />
    </Screen>
  );
}

/** Shows a driver the refusal instead of mounting `ManagerScreen`. The server also enforces this. */
export function requireManager<Props extends object>(
  ManagerScreen: ComponentType<Props>,
): ComponentType<Props> {
  return function GuardedScreen(props: Props): ReactNode {
    return useIsManager() ? <ManagerScreen {...props} /> : <AccessRefused />;
  };
}
