import type { ReactNode } from 'react';

import { LinkSignIn } from '@/components/auth/LinkSignIn';
import { acceptInvite } from '@/services/authApi';
import type { ScreenProps } from '@/types/navigation';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactNode {
  const token = route.params?.token ?? '';
  return (
    <LinkSignIn
      key={token}
      icon="people"
      title="You're invited to a fleet"
      message="Accept to join your team, find the cheapest fuel and keep track of your card."
      actionLabel="Accept invite"
      exchangeToken={() => acceptInvite(token)}
    />
  );
}
