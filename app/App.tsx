import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import type { Adapters } from '@/types/adapters';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <>
      <StatusBar style="auto" />
      <AppProviders adapters={adapters}>
        <RootNavigator />
      </AppProviders>
    </>
  );
}
