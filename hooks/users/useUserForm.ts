import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { ROLES } from '@/constants/roles';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useEditForm } from '@/hooks/useValidatedForm';
import { addUser, type FleetUser, updateUser, type UserInput } from '@/services/usersApi';
import { type ChangeWarning, findChangeWarning } from '@/utils/userChanges';
import { buildRequiredTextSchema, emailSchema } from '@/utils/validation';

export const NO_CARD = 'none';

const userSchema = v.object({
  name: buildRequiredTextSchema('Enter their name.', 100),
  email: emailSchema,
  role: v.picklist(ROLES),
  cardId: v.pipe(
    v.string(),
    v.transform((cardId) => (cardId === NO_CARD ? null : cardId)),
  ),
  active: v.boolean(),
});

export type UserFormState = UseFormReturn<v.InferInput<typeof userSchema>, unknown, UserInput>;

interface UserForm {
  form: UserFormState;
  submit: () => void;
  isSaving: boolean;
  hasUnsavedChanges: boolean;
  /** Set while a change that cuts off someone's access waits for `confirm` or `cancel`. */
  warning: ChangeWarning | null;
  confirm: () => void;
  cancel: () => void;
}

function describeAddition({ name, email, active }: FleetUser): string {
  return active ? `Invite sent to ${email}` : `${name} added`;
}

/** Edits `user`, or adds a user when it is undefined. */
export function useUserForm(user?: FleetUser): UserForm {
  const currentUser = useCurrentUser();
  const { goBack } = useAppNavigation();
  const [warning, setWarning] = useState<ChangeWarning | null>(null);
  const form = useEditForm(userSchema, {
    name: user?.name ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'driver',
    cardId: user?.cardId ?? NO_CARD,
    active: user?.active ?? true,
  });
  const mutation = useApiMutation({
    send: (input: UserInput) => (user ? updateUser(user.id, input) : addUser(input)),
    form,
    invalidates: [['users'], ['cards'], ['my-card'], ['transactions'], ['profile']],
    successMessage: user ? 'Changes saved' : describeAddition,
    onSuccess: goBack,
  });

  const submit = form.handleSubmit((input) => {
    const newWarning = user && findChangeWarning(user, input, user.id === currentUser.id);
    if (newWarning) setWarning(newWarning);
    else mutation.submit(input);
  });
  const confirm = form.handleSubmit((input) => {
    setWarning(null);
    mutation.submit(input);
  });

  return {
    form,
    submit,
    isSaving: mutation.isPending,
    hasUnsavedChanges: form.formState.isDirty && !mutation.isSuccess,
    warning,
    confirm,
    cancel: () => setWarning(null),
  };
}
