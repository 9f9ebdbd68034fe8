import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import { ROLE_LABELS } from '@/constants/roles';
import type { FleetUser } from '@/services/usersApi';

export function UserBadges({ user }: { user: FleetUser }): ReactNode {
  return (
    <>
      <Badge label={ROLE_LABELS[user.role]} tone={user.role === 'manager' ? 'accent' : 'neutral'} />
      {user.cardId !== null && (
        <Badge
          label={user.cardLast4 ? `Card ${user.cardLast4}` : 'Card ordered'}
          icon="card-outline"
        />
      )}
      {user.status === 'invited' && <Badge label="Invited" tone="warning" icon="mail-outline" />}
      {user.status === 'deactivated' && <Badge label="Deactivated" tone="danger" />}
    </>
  );
}
