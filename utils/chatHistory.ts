import type { ChatHistory } from '@/types/chat';

/**
 * Joins two ranges of one thread. When messages are missing between them, the result is the newer
 * range alone, from which the earlier messages can be paged in again.
 */
export function mergeHistory(first: ChatHistory | undefined, second: ChatHistory): ChatHistory {
  if (!first) return second;
  const isSecondNewer = second.thread.lastSequence >= first.thread.lastSequence;
  const [newer, older] = isSecondNewer ? [second, first] : [first, second];
  const newerStart = newer.items.at(-1)?.sequence ?? newer.thread.lastSequence + 1;
  if (newerStart > older.thread.lastSequence + 1) return newer;
  const earlierItems = older.items.filter(({ sequence }) => sequence < newerStart);
  if (earlierItems.length === 0) return newer;
  return { ...newer, items: [...newer.items, ...earlierItems], nextCursor: older.nextCursor };
}

/** Adds a page that was read with `history.nextCursor`. */
export function appendEarlierPage(history: ChatHistory, page: ChatHistory): ChatHistory {
  const isAdjacent = (page.items[0]?.sequence ?? 0) + 1 === history.items.at(-1)?.sequence;
  if (!isAdjacent) return history;
  return { ...history, items: [...history.items, ...page.items], nextCursor: page.nextCursor };
}
