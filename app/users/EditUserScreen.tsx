import type { ReactNode } from 'react';

import { ProfileSummary } from '@/components/account/ProfileSummary';
import { QueryScreen, StaleDataBanner } from '@/components/ui';
import { PendingInvite } from '@/components/users/PendingInvite';
import { UserBadges } from '@/components/users/UserBadges';
import { UserEditor } from '@/components/users/UserEditor';
import { useUser } from '@/hooks/users/useUserQueries';
import type { ScreenProps } from '@/types/navigation';

const TITLE = 'Edit user';

export function EditUserScreen({ route }: ScreenProps<'EditUser'>): ReactNode {
  const query = useUser(route.params.userId);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(user) => (
        <UserEditor title={TITLE} user={user}>
          <StaleDataBanner query={query} />
          <ProfileSummary name={user.name} email={user.email}>
            <UserBadges user={user} />
          </ProfileSummary>
          {user.status === 'invited' && <PendingInvite user={user} />}
        </UserEditor>
      )}
    </QueryScreen>
  );
}
