import type { ReactNode } from 'react';

import { Button, ListRow } from '@/components/ui';
import { useInviteResend } from '@/hooks/users/useUserQueries';
import type { FleetUser } from '@/services/usersApi';

export function PendingInvite({ user }: { user: FleetUser }): ReactNode {
  const { submit, isPending } = useInviteResend(user);
  return (
    <ListRow
      title="Hasn't joined yet"
      subtitle="An invite works for 7 days."
      trailing={
        <Button
          label="Resend"
          aria-label="Resend invite"
          variant="secondary"
          size="small"
          needsNetwork
          isLoading={isPending}
          onPress={submit}
        />
      }
    />
  );
}
