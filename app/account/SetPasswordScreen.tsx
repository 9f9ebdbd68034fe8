import type { ReactNode } from 'react';

import { Button, FormSection, PasswordField, Screen } from '@/components/ui';
import { MIN_PASSWORD_LENGTH, usePasswordForm } from '@/hooks/auth/usePasswordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function SetPasswordScreen(): ReactNode {
  const { email, fleet, hasPassword, needsCurrentPassword } = useCurrentUser();
  const { goBack } = useAppNavigation();
  const { form, submit, isSaving } = usePasswordForm();
  return (
    <Screen
      title={hasPassword ? 'Change password' : 'Set a password'}
      footer={
        <>
          <Button label="Save password" needsNetwork isLoading={isSaving} onPress={submit} />
          {!hasPassword && <Button label="Not now" variant="ghost" size="small" onPress={goBack} />}
        </>
      }
    >
      <FormSection
        title={hasPassword ? 'Choose a new password' : `Welcome to ${fleet?.name}`}
        description={
          hasPassword
            ? "You'll stay signed in here, and be signed out on your other phones."
            : `Choose a password for ${email}, so you can sign in without an email link.`
        }
      >
        {needsCurrentPassword && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label="Current password"
            hint="Forgot it? Sign out, sign in with an email link, then come back here."
            autoComplete="current-password"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
        )}
        <PasswordField
          control={form.control}
          name="password"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
      </FormSection>
    </Screen>
  );
}
