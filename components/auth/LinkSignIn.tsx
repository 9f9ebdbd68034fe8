import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Banner, Button, type IconName } from '@/components/ui';
import { useLinkSignIn } from '@/hooks/auth/useLinkSignIn';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOptionalUser } from '@/hooks/useCurrentUser';
import { ApiError } from '@/services/apiError';
import type { Session } from '@/types/session';

import { AuthLayout } from './AuthLayout';
import { SignInErrorBanner } from './SignInErrorBanner';

interface LinkSignInProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  exchangeToken: () => Promise<Session>;
  /** Exchanges the token without a tap, unless that would replace the current session. */
  isAutomatic?: boolean;
}

export function LinkSignIn({
  actionLabel,
  exchangeToken,
  isAutomatic = false,
  ...layoutProps
}: LinkSignInProps): ReactNode {
  const user = useOptionalUser();
  const { goBack } = useAppNavigation();
  const request = useLinkSignIn(exchangeToken);
  const { submit, isPending, error, errorMessage } = request;
  // The link works once, so leaving while it is exchanged would lose its session.
  usePreventRemove(isPending, () => undefined);
  const submitAutomatically = useEffectEvent(() => {
    if (isAutomatic && !user) submit();
  });
  useEffect(() => submitAutomatically(), []);

  if (errorMessage) {
    const isExpired = error instanceof ApiError && error.code === 'link_expired';
    return (
      <AuthLayout
        icon={isExpired ? 'time' : 'alert-circle'}
        tone="warning"
        title={isExpired ? 'You need a new link' : "This link didn't work"}
        message={errorMessage}
      >
        <Button label={user ? 'Back to the app' : 'Back to sign in'} onPress={goBack} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout {...layoutProps}>
      {user && <Banner message={`This replaces your current sign-in as ${user.email}.`} />}
      <SignInErrorBanner request={request} onRetry={submit} />
      <Button label={actionLabel} isLoading={isPending} onPress={submit} />
      <Button
        label="Not now"
        variant="ghost"
        size="small"
        isDisabled={isPending}
        onPress={goBack}
      />
    </AuthLayout>
  );
}
