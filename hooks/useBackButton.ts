import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` on the focused screen, Android's back button calls `onBack` instead. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled;
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isActive]);
}
