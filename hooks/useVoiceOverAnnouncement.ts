import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces each new `text` on iOS, which ignores `aria-live`. Use both for the same text. */
export function useVoiceOverAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
