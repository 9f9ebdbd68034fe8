import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  Button,
  ConfirmDialog,
  DiscardGuard,
  EmailField,
  FormSection,
  Screen,
  SelectField,
  TextField,
  ToggleField,
} from '@/components/ui';
import { ROLE_LABELS, ROLES } from '@/constants/roles';
import { useUserForm } from '@/hooks/users/useUserForm';
import type { FleetUser } from '@/services/usersApi';
import type { Role } from '@/types/session';

import { CardAssignmentField } from './CardAssignmentField';

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

const ROLE_HINTS: Record<Role, string> = {
  driver: 'Finds fuel and sees only their own card.',
  manager: 'Sees the balance, pays invoices, and controls cards and users.',
};

const ADDITION_TEXTS = {
  active: { action: 'Send invite', emailHint: "We'll email an invite that works for 7 days." },
  inactive: {
    action: 'Add without invite',
    emailHint: "We'll email an invite when you turn on Active.",
  },
};

interface UserEditorProps extends PropsWithChildren {
  title: string;
  /** Undefined to add a user. */
  user?: FleetUser;
}

/** `children` appear above the form. */
export function UserEditor({ title, user, children }: UserEditorProps): ReactNode {
  const { form, submit, isSaving, hasUnsavedChanges, warning, confirm, cancel } = useUserForm(user);
  const { control } = form;
  const [role, isActive] = useWatch({ control, name: ['role', 'active'] });
  const additionText = isActive ? ADDITION_TEXTS.active : ADDITION_TEXTS.inactive;
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={user ? 'Save changes' : additionText.action}
          needsNetwork
          isLoading={isSaving}
          onPress={submit}
        />
      }
    >
      {children}
      <FormSection title="Profile">
        <TextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <EmailField
          control={control}
          name="email"
          label="Email"
          hint={user ? undefined : additionText.emailHint}
        />
      </FormSection>
      <FormSection title="Access">
        <SelectField
          control={control}
          name="role"
          label="Role"
          options={ROLE_OPTIONS}
          hint={ROLE_HINTS[role]}
        />
        <CardAssignmentField control={control} user={user} />
        <ToggleField
          control={control}
          name="active"
          label="Active"
          hint="When off, they can't sign in or buy fuel."
        />
      </FormSection>
      {warning && (
        <ConfirmDialog {...warning} isOpen isDestructive onConfirm={confirm} onCancel={cancel} />
      )}
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </Screen>
  );
}
