import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR } from '@/constants/theme';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The height that the home indicator and, on a tab screen, the floating tab bar cover. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return useIsTabScreen() ? TAB_BAR.height + Math.max(bottom, TAB_BAR.bottomMargin) : bottom;
}
