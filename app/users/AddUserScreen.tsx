import type { ReactNode } from 'react';

import { UserEditor } from '@/components/users/UserEditor';

export function AddUserScreen(): ReactNode {
  return <UserEditor title="Add user" />;
}
