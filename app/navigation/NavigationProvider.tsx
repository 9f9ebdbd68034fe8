import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { usePendingRoutes } from '@/hooks/navigation/usePendingRoutes';
import { useTheme } from '@/hooks/useTheme';
import { useSheetStore } from '@/stores/sheetStore';

const LIGHT_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
};
const DARK_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: DARK_COLORS.background },
};

/** Hides the screens from a screen reader while a sheet covers them. */
function SheetBackground({ children }: PropsWithChildren): ReactNode {
  const isCovered = useSheetStore((state) => state.openCount > 0);
  return (
    <View
      // Flattening this view while it is uncovered would remount the native screens.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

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
      <BottomSheetModalProvider>
        <SheetBackground>{children}</SheetBackground>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
