import { act, fireEvent, screen } from '@testing-library/react-native';

import { getRequests, pressButton, renderApp, stubApi } from '@/testing';
import {
  buildCard,
  buildDisabledCard,
  buildDriverCard,
  buildOrderedCard,
  buildOverride,
} from '@/testing/cards';
import { createFakePush } from '@/testing/fakes/push';
import type { DriverCard } from '@/types/cards';

jest.useFakeTimers();

async function openMyCard(overrides: Partial<DriverCard> = {}) {
  stubApi('get', '/me/card', buildDriverCard(overrides));
  stubApi('get', '/transactions', { items: [], nextCursor: null, totals: null });
  const result = await renderApp({ path: 'my-card', role: 'driver' });
  await screen.findByText(/Left today|You don't have a card yet/);
  return result;
}

it('shows what is left today and this month', async () => {
  await openMyCard();
  expect(screen.getByText('$320.00')).toBeVisible();
  expect(screen.getByText('$2,749.50')).toBeVisible();
});

it('offers no extra without a limit decline', async () => {
  await openMyCard();
  expect(screen.queryByRole('button', { name: 'Ask for more' })).toBeNull();
});

it('updates what is left while the screen stays open', async () => {
  await openMyCard();
  const usage = { ...buildCard().usage, leftToday: '45.00' };
  stubApi('get', '/me/card', buildDriverCard({ card: buildCard({ usage }) }));
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(await screen.findByText('$45.00')).toBeVisible();
});

it("requests the driver's own transactions", async () => {
  await openMyCard();
  expect(getRequests('get', '/transactions')[0]?.query.driverId).toBe('driver-1');
});

it('tells a driver without a card what to do', async () => {
  await openMyCard({ card: null });
  expect(screen.getByText(/Ask your fleet manager to order one/)).toBeVisible();
});

it('lets a manager without a card order one', async () => {
  stubApi('get', '/me/card', buildDriverCard({ card: null }));
  await renderApp({ path: 'my-card' });
  expect(await screen.findByRole('button', { name: 'Order card' })).toBeVisible();
});

it('explains a disabled card', async () => {
  await openMyCard({ card: buildDisabledCard() });
  expect(screen.getByText('Your card is turned off')).toBeVisible();
});

it('tells a manager where to enable their own disabled card', async () => {
  stubApi('get', '/me/card', buildDriverCard({ card: buildDisabledCard() }));
  await renderApp({ path: 'my-card' });
  expect(await screen.findByText(/Turn it on under Cards/)).toBeVisible();
});

it('names the damaged card to keep using', async () => {
  const previousCard = { id: 'card-0', last4: '1007' };
  await openMyCard({ card: buildOrderedCard('shipped'), previousCard });
  expect(screen.getByText(/Keep using the card ending in 1007/)).toBeVisible();
});

it('activates a delivered card', async () => {
  await openMyCard({ card: buildOrderedCard('delivered') });
  stubApi('post', '/cards/{card_id}/activate', buildCard());
  stubApi('get', '/me/card', buildDriverCard());
  await pressButton('Activate card');
  expect(await screen.findByLabelText('Card ending in 4821, Lee Tran, Active')).toBeVisible();
});

it('keeps the figures with their time while offline', async () => {
  const { setOnline } = await openMyCard();
  await setOnline(false);
  expect(screen.getAllByText(/Offline · Showing data from/)[0]).toBeVisible();
  expect(screen.getByText('$320.00')).toBeVisible();
});

it('asks for extra after a limit decline', async () => {
  await openMyCard({ canRequestOverride: true });
  stubApi('post', '/me/card/limit-overrides', buildOverride());
  stubApi('get', '/me/card', buildDriverCard({ limitOverride: buildOverride() }));
  await pressButton('Ask for more');
  fireEvent.changeText(await screen.findByLabelText('Extra amount'), '$80');
  await pressButton('Send request');
  expect(await screen.findByText('You asked for $80.00 extra')).toBeVisible();
  expect(getRequests('post', '/me/card/limit-overrides')[0]?.body).toEqual({
    amount: '80.00',
    note: '',
  });
});

it('refuses to ask for zero', async () => {
  await openMyCard({ canRequestOverride: true });
  await pressButton('Ask for more');
  fireEvent.changeText(await screen.findByLabelText('Extra amount'), '0');
  await pressButton('Send request');
  expect(await screen.findByText('Enter an amount above $0.')).toBeOnTheScreen();
});

it.each([
  ['approved', /It covers one purchase until Sep 9, 10:00\sAM/],
  ['refused', /Your request for \$80.00 was refused/],
] as const)('shows that a request was %s', async (status, expectedText) => {
  await openMyCard({ limitOverride: buildOverride({ status }) });
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('offers push to a driver who has a card', async () => {
  await openMyCard();
  expect(await screen.findByRole('button', { name: 'Turn on alerts' })).toBeVisible();
});

it('shows a status change as soon as its push arrives', async () => {
  const push = createFakePush();
  stubApi('get', '/me/card', buildDriverCard());
  await renderApp({ path: 'my-card', role: 'driver', adapters: { push } });
  await screen.findByText('Left today');
  stubApi('get', '/me/card', buildDriverCard({ card: buildDisabledCard() }));
  act(() => push.listeners?.onReceive());
  // The timeout is on the fake clock, and ends before the next poll.
  expect(await screen.findByText('Your card is turned off', {}, { timeout: 1000 })).toBeVisible();
});
