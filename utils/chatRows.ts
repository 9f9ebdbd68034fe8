import type { ChatMessage, ChatRow, OutgoingMessage } from '@/types/chat';

import { formatDayHeading } from './dates';

const STATUS_CHANGE_TEXTS = {
  agent_joined: 'joined the chat',
  agent_left: 'left the chat',
  closed: 'closed the chat',
};

export function describeMessage({ kind, senderName, body }: ChatMessage): string {
  return kind === 'message'
    ? `${senderName}: ${body}`
    : `${senderName} ${STATUS_CHANGE_TEXTS[kind]}`;
}

function buildStoredRow(
  message: ChatMessage,
  previous: ChatMessage | undefined,
  userId: string,
): ChatRow {
  const { id, kind, senderId, clientMessageId, body, at } = message;
  if (kind !== 'message') return { key: id, type: 'statusChange', text: describeMessage(message) };
  if (senderId === userId) {
    const key = clientMessageId ?? id;
    return { key, type: 'own', message: { clientMessageId: key, body, at, status: 'sent' } };
  }
  const hasSenderName = previous?.kind !== 'message' || previous.senderId !== senderId;
  return { key: id, type: 'incoming', message, hasSenderName };
}

/** The rows of the transcript, newest first like `stored`, with a divider above each day. */
export function buildChatRows(
  stored: ChatMessage[],
  outgoing: OutgoingMessage[],
  userId: string,
): ChatRow[] {
  const rows: ChatRow[] = [];
  let currentDay: string | undefined;

  function addRow(row: ChatRow, at: string): void {
    const day = formatDayHeading(at);
    if (day !== currentDay) rows.push({ key: `day-${row.key}`, type: 'day', text: day });
    currentDay = day;
    rows.push(row);
  }

  [...stored].reverse().forEach((message, index, messages) => {
    addRow(buildStoredRow(message, messages[index - 1], userId), message.at);
  });
  for (const message of outgoing) {
    addRow({ key: message.clientMessageId, type: 'own', message }, message.at);
  }
  return rows.reverse();
}
