import type { ReactNode } from 'react';

import { linkScreens, noFleetScreens, signedOutScreens } from '@/app/auth/screens';
import { useOptionalUser } from '@/hooks/useCurrentUser';

import { MainNavigator } from './MainNavigator';
import { ScreenStack } from './ScreenStack';

export function RootNavigator(): ReactNode {
  const user = useOptionalUser();
  if (user?.fleet) return <MainNavigator />;
  return (
    <ScreenStack screens={{ ...(user ? noFleetScreens : signedOutScreens), ...linkScreens }} />
  );
}
