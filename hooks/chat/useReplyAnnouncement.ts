import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ChatRow } from '@/types/chat';

/** Reads out an incoming message that arrives after the transcript has mounted. */
export function useReplyAnnouncement(newestRow: ChatRow | undefined): void {
  const reply = newestRow?.type === 'incoming' ? newestRow.message : undefined;
  const lastReplyId = useRef(reply?.id);

  useEffect(() => {
    if (!reply || reply.id === lastReplyId.current) return;
    lastReplyId.current = reply.id;
    AccessibilityInfo.announceForAccessibility(`${reply.senderName}: ${reply.body}`);
  }, [reply]);
}
