import { stubApi } from '@/testing/apiStubs';
import { buildCard } from '@/testing/cards';

import { listAssignableCards } from './usersApi';

it('lists the assignable cards of every page', async () => {
  stubApi('get', '/cards', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [buildCard({ id: 'card-2' })], nextCursor: null }
      : { items: [buildCard({ id: 'card-1' })], nextCursor: 'page-2' },
  );
  const cards = await listAssignableCards(new AbortController().signal);
  expect(cards.map(({ id }) => id)).toEqual(['card-1', 'card-2']);
});
