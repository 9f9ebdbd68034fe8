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

const passwordSchema = v.object({
  currentPassword: v.string(),
  password: v.pipe(
    v.string(),
    v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  ),
});

interface PasswordForm {
  form: UseFormReturn<v.InferOutput<typeof passwordSchema>>;
  submit: () => void;
  isSaving: boolean;
}

export function usePasswordForm(): PasswordForm {
  const user = useCurrentUser();
  const { goBack } = useAppNavigation();
  const form = useValidatedForm(passwordSchema, { currentPassword: '', password: '' });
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
