import type { Schema } from '@/types/schema';

export interface ChangeWarning {
  title: string;
  message: string;
  confirmLabel: string;
}

/** The question to ask before saving a change that takes away someone's access, if any. */
export function findChangeWarning(
  user: Schema<'FleetUser'>,
  input: Schema<'UserInput'>,
  isCurrentUser: boolean,
): ChangeWarning | null {
  if (user.active && !input.active) {
    return {
      title: isCurrentUser ? 'Deactivate yourself?' : 'Deactivate this user?',
      message: isCurrentUser
        ? "You'll be signed out now. Only another manager can turn your account back on."
        : `${user.name} will be signed out now, and their card will be declined at the pump. You can turn them back on later.`,
      confirmLabel: 'Deactivate',
    };
  }
  if (isCurrentUser && input.role === 'driver') {
    return {
      title: 'Become a driver?',
      message: "You'll lose the manager screens now. Only another manager can change this back.",
      confirmLabel: 'Change my role',
    };
  }
  if (!isCurrentUser && input.email.toLowerCase() !== user.email.toLowerCase()) {
    return {
      title: 'Change their email?',
      message: `${user.name} will be signed out, and a new invite will go to ${input.email}.`,
      confirmLabel: 'Change email',
    };
  }
  return null;
}
