import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openRoute } from '@/stores/linkStore';
import {
  getRequests,
  pressButton,
  renderApp,
  renderWithProviders,
  stubApi,
  stubFailure,
} from '@/testing';
import {
  buildDecline,
  buildHold,
  buildTransaction,
  buildTransactionPage,
} from '@/testing/transactions';
import type { RouteParams } from '@/types/navigation';

import { TransactionsScreen } from './TransactionsScreen';

jest.useFakeTimers();

function renderScreen(
  params?: RouteParams['Transactions'],
  role: 'manager' | 'driver' = 'manager',
) {
  return renderWithProviders(<TransactionsScreen route={{ params }} />, { role });
}

function expectLastQuery(expected: object) {
  return waitFor(() => expect(getRequests('get', '/transactions').at(-1)?.query).toEqual(expected));
}

beforeEach(() => stubApi('get', '/transactions', buildTransactionPage([buildTransaction()])));

it('shows posted, pending and declined rows', async () => {
  const items = [buildDecline(), buildHold(), buildTransaction()];
  stubApi('get', '/transactions', buildTransactionPage(items));

  await renderScreen();

  expect(await screen.findByLabelText(/^Prairie Fuel, \$50.99, Lee Tran/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Prairie Fuel, \$200.00, Pending/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Prairie Fuel, Declined, Daily limit/)).toBeOnTheScreen();
});

it('shows the totals of the selection', async () => {
  await renderScreen();

  expect(await screen.findByTestId('transaction-totals')).toHaveTextContent(
    /\$8,120.45.*42.*2,301.5/,
  );
});

it("groups rows under one heading for each of the fleet's days", async () => {
  stubApi('get', '/transactions', buildTransactionPage([buildHold(), buildTransaction()]));

  await renderScreen();

  expect(await screen.findAllByRole('heading', { name: 'Sep 7, 2026' })).toHaveLength(1);
});

it('loads the next page at the end of the list', async () => {
  stubApi('get', '/transactions', ({ query }) =>
    query.cursor
      ? buildTransactionPage([buildTransaction({ id: 'older', stationName: 'Older Fuel' })])
      : buildTransactionPage([buildTransaction()], 'cursor-1'),
  );
  await renderScreen();
  await screen.findByText('Prairie Fuel');

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  expect(await screen.findByText('Older Fuel')).toBeOnTheScreen();
});

it('mounts only the visible rows of 10,000', async () => {
  const items = Array.from({ length: 10_000 }, (_, index) => buildTransaction({ id: `${index}` }));
  stubApi('get', '/transactions', buildTransactionPage(items));

  await renderScreen();

  expect((await screen.findAllByText('Prairie Fuel')).length).toBeLessThan(40);
});

it('filters by fuel', async () => {
  await renderScreen();

  await pressButton('Fuel: All');
  fireEvent.press(await screen.findByRole('radio', { name: 'Diesel' }));

  await expectLastQuery({ fuel: 'diesel' });
});

it('filters by a custom date range', async () => {
  await renderScreen();

  await pressButton('Dates: All time');
  fireEvent.changeText(await screen.findByLabelText('From'), '2025-03-01');
  fireEvent.changeText(screen.getByLabelText('To'), '2025-03-09');
  await pressButton('Use these dates');

  await expectLastQuery({ startDate: '2025-03-01', endDate: '2025-03-09' });
  expect(screen.getByText('Mar 1, 2025 – Mar 9, 2025')).toBeOnTheScreen();
});

it('filters by a driver that a search finds', async () => {
  const driver = {
    id: 'driver-2',
    name: 'Mei Chen',
    email: 'mei@example.com',
    role: 'driver',
    active: true,
    status: 'active',
    cardId: null,
    cardLast4: null,
    createdAt: '2026-01-01T00:00:00Z',
  } as const;
  stubApi('get', '/users', ({ query }) => ({
    items: query.search === 'mei' ? [driver] : [],
    nextCursor: null,
  }));
  await renderScreen();

  await pressButton('Driver: All');
  fireEvent.changeText(await screen.findByLabelText('Search drivers'), ' mei ');
  fireEvent.press(await screen.findByText('Mei Chen'));

  await expectLastQuery({ driverId: 'driver-2' });
});

it('names the card of a route parameter', async () => {
  await renderScreen({ cardId: 'card-1' });

  expect(
    await screen.findByRole('button', { name: 'Card: Card ending in 4821' }),
  ).toBeOnTheScreen();
});

it("ignores dates in a link's query string", async () => {
  await renderApp({ path: 'transactions?dates=yesterday' });

  await expectLastQuery({});
});

it('clears the filters', async () => {
  await renderScreen({ cardId: 'card-1' });

  await pressButton('Clear filters');

  await expectLastQuery({});
});

it('replaces the chosen filters when another screen opens it with a card', async () => {
  await renderApp({ path: 'transactions' });
  await pressButton('Fuel: All');
  fireEvent.press(await screen.findByRole('radio', { name: 'Diesel' }));
  await expectLastQuery({ fuel: 'diesel' });

  act(() => openRoute({ name: 'Transactions', params: { cardId: 'card-1' } }));

  await expectLastQuery({ cardId: 'card-1' });
});

it('offers a driver no card or driver filter', async () => {
  await renderScreen({ driverId: 'driver-1' }, 'driver');
  await screen.findByText('Prairie Fuel');

  expect(screen.queryByRole('button', { name: /^(Card|Driver):|Clear/ })).toBeNull();
});

it.each([
  [undefined, 'No transactions yet'],
  [{ cardId: 'card-1' }, 'No matching transactions'],
])('explains an empty list for the parameters %j', async (params, expected) => {
  stubApi('get', '/transactions', buildTransactionPage([]));

  await renderScreen(params);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('offers a retry after a timeout', async () => {
  stubFailure('get', '/transactions', 'timeout');
  await renderScreen();
  const retryButton = await screen.findByRole('button', { name: /retry|try again/i });
  stubApi('get', '/transactions', buildTransactionPage([buildTransaction()]));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Prairie Fuel')).toBeOnTheScreen();
});
