import { create } from 'zustand';

import type { Tone } from '@/constants/colors';

export interface Toast {
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showOfflineToast(): void {
  showToast({
    tone: 'warning',
    title: "You're offline",
    message: 'Nothing was sent. Try again once you have a connection.',
  });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function dismissErrorToast(): void {
  if (useToastStore.getState().toast?.tone === 'danger') dismissToast();
}
