import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { usePendingRoutes } from '@/hooks/navigation/usePendingRoutes';
import { useTheme } from '@/hooks/useTheme';

const LIGHT_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
};
const DARK_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: DARK_COLORS.background },
};

export function NavigationProvider({ children }: PropsWithChildren): ReactNode {
  const { isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  usePendingRoutes(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DARK_THEME : LIGHT_THEME}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
