import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const INITIAL_STATE = { isMuted: false };

export const useVoiceStore = create<typeof INITIAL_STATE>()(
  persist(() => INITIAL_STATE, {
    name: 'voice',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function toggleMute(): void {
  useVoiceStore.setState(({ isMuted }) => ({ isMuted: !isMuted }));
}
