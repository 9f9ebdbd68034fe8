import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequests, renderApp, stubApi, stubFailure } from '@/testing';
import { buildCard, buildDisabledCard, buildOverride } from '@/testing/cards';

jest.useFakeTimers();

const spareCard = { ...buildDisabledCard(), id: 'card-2', last4: '7702', driver: null };

beforeEach(() => {
  stubApi('get', '/limit-overrides', { items: [], nextCursor: null });
  stubApi('get', '/cards', ({ query }) => ({
    items: query.q ? [] : [buildCard(), spareCard],
    nextCursor: null,
  }));
});

it('lists each card with its holder, digits and monthly spending', async () => {
  await renderApp({ path: 'cards' });
  expect(await screen.findByText('•••• 4821')).toBeVisible();
  expect(screen.getByText('$1,250.50 of $4,000 this month')).toBeVisible();
  expect(screen.getByRole('button', { name: /Unassigned/ })).toHaveTextContent(/7702.*Disabled/);
});

it("gives a screen reader a card's digits without the bullets", async () => {
  await renderApp({ path: 'cards' });
  expect(await screen.findByLabelText('Unassigned, Card ending in 7702, Disabled')).toBeVisible();
});

it('invites a new fleet to order a card', async () => {
  stubApi('get', '/cards', { items: [], nextCursor: null });
  await renderApp({ path: 'cards' });
  expect(await screen.findByText('No cards — order one')).toBeVisible();
});

it('offers to clear a search that matches nothing', async () => {
  await renderApp({ path: 'cards' });
  fireEvent.changeText(await screen.findByLabelText('Search cards'), 'zed');
  fireEvent.press(await screen.findByRole('button', { name: 'Show all cards' }));
  expect(await screen.findByText('•••• 4821')).toBeVisible();
});

it('requests replaced and cancelled cards for the Closed filter', async () => {
  await renderApp({ path: 'cards' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Closed' }));
  await waitFor(() =>
    expect(getRequests('get', '/cards').at(-1)?.query.status).toBe('replaced,cancelled'),
  );
});

it('links to a waiting limit request', async () => {
  stubApi('get', '/limit-overrides', { items: [buildOverride()], nextCursor: null });
  await renderApp({ path: 'cards' });
  fireEvent.press(await screen.findByText('Lee Tran asks for $80.00 extra'));
  expect(await screen.findByText('“Stuck at Corvin”')).toBeVisible();
});

it('offers a retry after a timeout', async () => {
  stubFailure('get', '/cards', 'timeout');
  await renderApp({ path: 'cards' });
  expect(await screen.findByRole('button', { name: /Retry|Try again/ })).toBeVisible();
});

it('requests no cards for a driver', async () => {
  await renderApp({ path: 'cards', role: 'driver' });
  expect(screen.queryByLabelText('Search cards')).toBeNull();
  expect(getRequests('get', '/cards')).toHaveLength(0);
});
