import { type ReactNode, useState } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { SignInErrorBanner } from '@/components/auth/SignInErrorBanner';
import { Banner, Button, EmailField, PasswordField } from '@/components/ui';
import { useSignIn } from '@/hooks/auth/useSignIn';
import { useBackButton } from '@/hooks/useBackButton';
import { useSessionStore } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

export function SignInScreen(): ReactNode {
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const [linkRecipient, setLinkRecipient] = useState<string | null>(null);
  const { form, submitPassword, submitLinkRequest, passwordSignIn, linkRequest } = useSignIn(
    (email) => {
      if (linkRecipient) showToast({ tone: 'success', title: 'We sent a new link' });
      setLinkRecipient(email);
    },
  );
  useBackButton(linkRecipient !== null, () => setLinkRecipient(null));
  const linkErrorBanner = <SignInErrorBanner request={linkRequest} onRetry={submitLinkRequest} />;

  if (linkRecipient) {
    return (
      <AuthLayout
        icon="mail-unread"
        title="Check your email"
        message={`If ${linkRecipient} has an account, a sign-in link is on its way. Open it on this phone within 10 minutes.`}
      >
        {linkErrorBanner}
        <Button
          label="Send it again"
          variant="secondary"
          isLoading={linkRequest.isPending}
          onPress={submitLinkRequest}
        />
        <Button
          label="Back to sign in"
          variant="ghost"
          size="small"
          onPress={() => setLinkRecipient(null)}
        />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title="Sign in to your fleet">
      {hasExpired && !passwordSignIn.error && !linkRequest.error && (
        <Banner tone="warning" message="Your session has ended. Please sign in again." />
      )}
      <SignInErrorBanner request={passwordSignIn} onRetry={submitPassword} />
      {linkErrorBanner}
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => submitPassword()}
      />
      <Button label="Sign in" isLoading={passwordSignIn.isPending} onPress={submitPassword} />
      <Button
        label="Email me a sign-in link"
        icon="mail-outline"
        variant="ghost"
        size="small"
        isLoading={linkRequest.isPending}
        onPress={submitLinkRequest}
      />
    </AuthLayout>
  );
}
