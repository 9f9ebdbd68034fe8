import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import { ROLE_LABELS } from '@/constants/roles';
import type { FleetUser } from '@/services/usersApi';
import { formatCardName } from '@/utils/cards';

export function UserBadges({ user }: { user: FleetUser }): ReactNode {
  return (
    <>
      <Badge label={ROLE_LABELS[user.role]} tone={user.role === 'manager' ? 'accent' : 'neutral'} />
      {user.cardId !== null && <Badge label={formatCardName(user.cardLast4)} icon="card-outline" />}
      {user.status === 'invited' && <Badge label="Invited" tone="warning" icon="mail-outline" />}
      {user.status === 'deactivated' && <Badge label="Deactivated" tone="danger" />}
    </>
  );
}
