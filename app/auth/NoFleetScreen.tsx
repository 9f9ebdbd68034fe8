import type { ReactNode } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/ui';
import { useProfileRefresh } from '@/hooks/auth/useProfileRefresh';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { signOut } from '@/stores/sessionStore';

export function NoFleetScreen(): ReactNode {
  const { email } = useCurrentUser();
  useProfileRefresh();
  return (
    <AuthLayout
      icon="people"
      title="Ask your fleet manager for an invite."
      message={`You're not part of a fleet yet. Have them invite ${email}, then open the link in that email on this phone.`}
    >
      <Button label="Sign out" variant="secondary" onPress={signOut} />
    </AuthLayout>
  );
}
