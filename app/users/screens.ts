import { requireManager } from '@/components/navigation/requireManager';
import type { ScreenMap } from '@/types/navigation';

import { AddUserScreen } from './AddUserScreen';
import { EditUserScreen } from './EditUserScreen';
import { UsersScreen } from './UsersScreen';

export const userScreens: ScreenMap = {
  Users: requireManager(UsersScreen),
  AddUser: requireManager(AddUserScreen),
  EditUser: requireManager(EditUserScreen),
};
