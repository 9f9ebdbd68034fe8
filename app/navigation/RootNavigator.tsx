import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { linkScreens, noFleetScreens, signedOutScreens } from '@/app/auth/screens';
import { useOptionalUser } from '@/hooks/useCurrentUser';

import { MainNavigator } from './MainNavigator';
import { ScreenStack } from './ScreenStack';

export function RootNavigator(): ReactNode {
  const user = useOptionalUser();
  useEffect(() => hideSplashScreen(), []);
  if (user?.fleet) return <MainNavigator />;
  return (
    <ScreenStack screens={{ ...(user ? noFleetScreens : signedOutScreens), ...linkScreens }} />
  );
}
