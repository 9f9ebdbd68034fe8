import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildChatMessage } from '@/testing/chat';
import type { ChatRow } from '@/types/chat';

import { useReplyAnnouncement } from './useReplyAnnouncement';

function buildRow(sequence: number): ChatRow {
  const message = buildChatMessage(sequence, { senderName: 'Sam', body: `Reply ${sequence}` });
  return { key: message.id, type: 'incoming', message, hasSenderName: true };
}

it('announces a new reply once, and not the loaded history', () => {
  const { rerender } = renderHook(useReplyAnnouncement, { initialProps: buildRow(1) });
  rerender(buildRow(2));
  rerender(buildRow(2));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Sam: Reply 2'],
  ]);
});
