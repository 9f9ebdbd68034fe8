import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useVoiceStore = create<{ isMuted: boolean }>()(
  persist(() => ({ isMuted: false as boolean }), {
    name: 'voice',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function toggleMute(): void {
  useVoiceStore.setState(({ isMuted }) => ({ isMuted: !isMuted }));
}
