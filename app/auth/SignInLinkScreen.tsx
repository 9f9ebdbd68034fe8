import type { ReactNode } from 'react';

import { LinkSignIn } from '@/components/auth/LinkSignIn';
import { verifyMagicLink } from '@/services/authApi';
import type { ScreenProps } from '@/types/navigation';

export function SignInLinkScreen({ route }: ScreenProps<'SignInLink'>): ReactNode {
  const token = route.params?.token ?? '';
  return (
    <LinkSignIn
      key={token}
      isAutomatic
      icon="key"
      title="Signing in with your link"
      message="No password needed. The link works once."
      actionLabel="Continue"
      exchangeToken={() => verifyMagicLink(token)}
    />
  );
}
