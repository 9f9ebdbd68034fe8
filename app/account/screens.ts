import type { ScreenMap } from '@/types/navigation';

import { AccountScreen } from './AccountScreen';
import { SetPasswordScreen } from './SetPasswordScreen';

export const accountScreens: ScreenMap = { Account: AccountScreen, SetPassword: SetPasswordScreen };
