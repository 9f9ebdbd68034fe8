import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ChatHistory } from '@/types/chat';
import { describeMessage } from '@/utils/chatRows';

/** Reads out a message or status change from another sender that follows the loaded history. */
export function useMessageAnnouncement(history: ChatHistory | undefined, userId: string): void {
  const knownSequence = useRef<number>(undefined);

  useEffect(() => {
    const message = history?.items[0];
    const isNew = message && message.sequence > (knownSequence.current ?? Infinity);
    if (isNew && message.senderId !== userId) {
      AccessibilityInfo.announceForAccessibility(describeMessage(message));
    }
    knownSequence.current = history?.thread.lastSequence;
  }, [history, userId]);
}
