import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { ApiError } from '@/services/apiError';
import { setPassword } from '@/services/authApi';
import { updateProfile } from '@/stores/sessionStore';

export const MIN_PASSWORD_LENGTH = 10;

interface PasswordValues {
  currentPassword: string;
  password: string;
}

function buildSchema(needsCurrentPassword: boolean): v.GenericSchema<PasswordValues> {
  return v.object({
    currentPassword: needsCurrentPassword
      ? v.pipe(v.string(), v.nonEmpty('Enter your current password.'))
      : v.string(),
    password: v.pipe(
      v.string(),
      v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
    ),
  });
}

interface PasswordForm {
  form: UseFormReturn<PasswordValues>;
  submit: () => void;
  isSaving: boolean;
}

export function usePasswordForm(): PasswordForm {
  const user = useCurrentUser();
  const { goBack } = useAppNavigation();
  const form = useValidatedForm(buildSchema(user.needsCurrentPassword), {
    currentPassword: '',
    password: '',
  });
  const mutation = useApiMutation({
    send: setPassword,
    form,
    successMessage: 'Password saved',
    onSuccess: (profile) => {
      updateProfile(profile);
      goBack();
    },
    // A mailed link waives the current password only briefly, and that period may have ended.
    onError: (error) => {
      if (error instanceof ApiError && error.fields.currentPassword) {
        updateProfile({ ...user, needsCurrentPassword: true });
      }
    },
  });
  const submit = form.handleSubmit(({ currentPassword, password }) =>
    mutation.submit({ password, currentPassword: currentPassword || undefined }),
  );
  return { form, submit, isSaving: mutation.isPending };
}
