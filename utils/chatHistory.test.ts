import { buildHistory } from '@/testing/chat';
import type { ChatHistory } from '@/types/chat';

import { appendEarlierPage, mergeHistory } from './chatHistory';

function summarizeHistory({ items, nextCursor }: ChatHistory) {
  return [items.map(({ sequence }) => sequence), nextCursor];
}

describe('mergeHistory', () => {
  it.each([
    ['overlapping', buildHistory(2, 4), buildHistory(3, 5), [5, 4, 3, 2], 'before-2'],
    ['adjacent', buildHistory(1, 2), buildHistory(3, 4), [4, 3, 2, 1], null],
    ['outdated', buildHistory(2, 4), buildHistory(2, 3), [4, 3, 2], 'before-2'],
    ['separated', buildHistory(1, 2), buildHistory(4, 5), [5, 4], 'before-4'],
    ['empty', buildHistory(1, 0), buildHistory(1, 1), [1], null],
  ])('keeps the messages of %s ranges consecutive', (_, first, second, sequences, cursor) => {
    expect(summarizeHistory(mergeHistory(first, second))).toEqual([sequences, cursor]);
  });
});

describe('appendEarlierPage', () => {
  it('adds the adjacent page and takes its cursor', () => {
    const history = appendEarlierPage(buildHistory(4, 5), buildHistory(2, 3));

    expect(summarizeHistory(history)).toEqual([[5, 4, 3, 2], 'before-2']);
  });

  it('ignores a page that would leave a gap', () => {
    const history = appendEarlierPage(buildHistory(8, 9), buildHistory(2, 3));

    expect(summarizeHistory(history)).toEqual([[9, 8], 'before-8']);
  });
});
