import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { requestMagicLink, signInWithPassword } from '@/services/authApi';
import { startSession } from '@/stores/sessionStore';
import type { Session } from '@/types/session';
import { emailSchema } from '@/utils/validation';

const signInSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password, or use a sign-in link.')),
});

type SignInValues = v.InferOutput<typeof signInSchema>;

interface SignIn {
  form: UseFormReturn<SignInValues>;
  submitPassword: () => void;
  submitLinkRequest: () => void;
  passwordSignIn: ApiMutation<Session, SignInValues>;
  linkRequest: ApiMutation<void, string>;
}

export function useSignIn(onLinkSent: (email: string) => void): SignIn {
  const form = useValidatedForm(signInSchema, { email: '', password: '' });
  const passwordSignIn = useApiMutation({
    send: signInWithPassword,
    onSuccess: startSession,
    form,
    isErrorInline: true,
    isRetryInline: true,
  });
  const linkRequest = useApiMutation({
    send: requestMagicLink,
    onSuccess: (_, email) => onLinkSent(email),
    form,
    isErrorInline: true,
    isRetryInline: true,
  });

  const submitPassword = form.handleSubmit((values) => {
    if (linkRequest.error) linkRequest.reset();
    passwordSignIn.submit(values);
  });

  async function submitLinkRequest(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    if (passwordSignIn.error) passwordSignIn.reset();
    linkRequest.submit(v.parse(emailSchema, form.getValues('email')));
  }

  return { form, submitPassword, submitLinkRequest, passwordSignIn, linkRequest };
}
