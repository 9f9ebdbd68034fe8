import type { ScreenMap } from '@/types/navigation';

import { AcceptInviteScreen } from './AcceptInviteScreen';
import { NoFleetScreen } from './NoFleetScreen';
import { SignInLinkScreen } from './SignInLinkScreen';
import { SignInScreen } from './SignInScreen';

export const signedOutScreens: ScreenMap = { SignIn: SignInScreen };

export const noFleetScreens: ScreenMap = { NoFleet: NoFleetScreen };

export const linkScreens: ScreenMap = {
  SignInLink: SignInLinkScreen,
  AcceptInvite: AcceptInviteScreen,
};
