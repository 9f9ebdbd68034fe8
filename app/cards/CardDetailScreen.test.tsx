import { fireEvent, screen } from '@testing-library/react-native';

import { CardHistory } from '@/components/cards/CardHistory';
import {
  getRequests,
  pressButton,
  renderApp,
  renderWithProviders,
  stubApi,
  stubRefusal,
} from '@/testing';
import { buildCard, buildDisabledCard, buildOrderedCard } from '@/testing/cards';

jest.useFakeTimers();

const getToggle = () => screen.getByRole('switch', { name: 'Enable card' });

async function openCard(card = buildCard()) {
  stubApi('get', '/cards/{card_id}', card);
  stubApi('get', '/cards/{card_id}/history', ({ query }) => ({
    items: [
      {
        id: query.cursor ? 1 : 2,
        kind: 'limits_changed' as const,
        actor: { id: 'manager-2', name: 'Ana Ruiz', active: true },
        details: [query.cursor ? 'Daily: $100.00 → $300.00' : 'Daily: $300.00 → $500.00'],
        createdAt: '2026-09-08T02:23:00Z',
      },
    ],
    nextCursor: query.cursor ? null : 'next',
  }));
  const result = await renderApp({ path: 'cards/card-1' });
  await screen.findByText('Daily: $300.00 → $500.00');
  return result;
}

function stubAction(action: 'activate' | 'cancel' | 'disable' | 'enable', result = buildCard()) {
  stubApi('post', `/cards/{card_id}/${action}`, () => {
    stubApi('get', '/cards/{card_id}', result);
    return result;
  });
}

it('shows usage against each limit', async () => {
  await openCard();
  expect(screen.getByText('$180.00 of $500 spent')).toBeVisible();
  expect(screen.getByText('$1,250.50 of $4,000 spent')).toBeVisible();
  expect(screen.getByText('Up to $200')).toBeVisible();
});

it("shows who changed what, in the fleet's time zone", async () => {
  await openCard();
  expect(screen.getByText(/Ana Ruiz · Sep 7, 2026, 9:23\sPM/)).toBeVisible();
});

it('loads earlier history on request', async () => {
  await openCard();
  await pressButton('Show earlier changes');
  expect(await screen.findByText('Daily: $100.00 → $300.00')).toBeVisible();
});

it('explains a history that cannot load offline', async () => {
  await renderWithProviders(<CardHistory cardId="card-1" />, { isOnline: false });
  expect(await screen.findByText(/history will load when you're back online/)).toBeVisible();
});

it('disables an active card', async () => {
  stubAction('disable', buildDisabledCard());
  await openCard();
  fireEvent.press(getToggle());
  expect(await screen.findByLabelText('Card ending in 4821, Lee Tran, Disabled')).toBeVisible();
  expect(getToggle()).not.toBeChecked();
});

it("shows the server's reason and leaves the toggle off when enabling is refused", async () => {
  stubRefusal('post', '/cards/{card_id}/enable', { status: 409, reason: 'It was replaced.' });
  await openCard(buildDisabledCard());
  fireEvent.press(getToggle());
  expect(await screen.findByText('It was replaced.')).toBeVisible();
  expect(getToggle()).not.toBeChecked();
});

it('sends no change while offline', async () => {
  const { setOnline } = await openCard();
  await setOnline(false);
  fireEvent.press(getToggle());
  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(getRequests('post', '/cards/{card_id}/disable')).toHaveLength(0);
});

it('asks before disabling a replaced card', async () => {
  stubAction('disable', buildCard({ status: 'replaced', state: 'replaced_disabled' }));
  await openCard(buildCard({ status: 'replaced', state: 'replaced_enabled' }));
  fireEvent.press(getToggle());
  await pressButton('Disable card');
  expect(await screen.findByText('Replaced · Disabled')).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('tracks a shipped card without offering activation', async () => {
  await openCard(buildOrderedCard('shipped'));
  expect(screen.getByText('9400123')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Activate card' })).toBeNull();
});

it('activates a delivered card', async () => {
  stubAction('activate');
  await openCard(buildOrderedCard('delivered'));
  await pressButton('Activate card');
  expect(await screen.findByRole('switch', { name: 'Enable card' })).toBeChecked();
});

it('cancels an order after a confirmation', async () => {
  stubAction('cancel', buildCard({ status: 'cancelled', state: 'cancelled' }));
  await openCard(buildOrderedCard('shipped'));
  await pressButton('Cancel order');
  await pressButton('Yes, cancel it');
  expect(await screen.findByText('Cancelled')).toBeVisible();
});

it('warns that the card of a deactivated driver is declined', async () => {
  await openCard(buildCard({ driver: { id: 'driver-1', name: 'Lee Tran', active: false } }));
  expect(screen.getByText(/Lee Tran is deactivated/)).toBeVisible();
  expect(screen.queryByText(/Works at the pump/)).toBeNull();
});
