import { fireEvent, screen } from '@testing-library/react-native';

import {
  getRequests,
  pressButton,
  renderApp,
  selectOption,
  stubApi,
  stubFailure,
  stubRefusal,
} from '@/testing';
import { buildOrderedCard } from '@/testing/cards';

jest.useFakeTimers();

async function openForm() {
  stubApi('get', '/cards/{card_id}', buildOrderedCard('shipped'));
  stubApi('post', '/cards', buildOrderedCard('shipped'));
  stubApi('get', '/cards/order-options', {
    drivers: [{ id: 'driver-1', name: 'Lee Tran', active: true }],
    perTxnLimit: '500.00',
    dailyLimit: '800.00',
    monthlyLimit: '8000.00',
    fleetFuels: ['regular', 'diesel'],
  });
  await renderApp({ route: { name: 'OrderCard' } });
  await screen.findByLabelText('Shipping name');
}

function fillForm() {
  selectOption('Driver', 'Lee Tran');
  fireEvent.changeText(screen.getByLabelText('Shipping address'), '1 Depot Street');
}

it("orders a card with the driver's name and the fleet's defaults, then tracks it", async () => {
  await openForm();
  fillForm();
  await pressButton('Place order');
  expect(await screen.findByText('The card is on its way')).toBeVisible();
  expect(getRequests('post', '/cards')[0]?.body).toEqual({
    driverId: 'driver-1',
    shipName: 'Lee Tran',
    shipAddress: '1 Depot Street',
    perTxnLimit: '500.00',
    dailyLimit: '800.00',
    monthlyLimit: '8000.00',
    allowedFuels: ['regular', 'diesel'],
  });
});

it('orders a spare card and keeps a typed shipping name', async () => {
  await openForm();
  fillForm();
  fireEvent.changeText(screen.getByLabelText('Shipping name'), 'Front desk');
  selectOption('Driver', 'No driver yet (spare card)');
  await pressButton('Place order');
  await screen.findByText('Card ordered');
  expect(getRequests('post', '/cards')[0]?.body).toMatchObject({
    driverId: null,
    shipName: 'Front desk',
  });
});

it('shows every invalid field at once', async () => {
  await openForm();
  fireEvent.changeText(screen.getByLabelText('Daily'), '9000');
  await pressButton('Place order');
  expect(await screen.findByText('Choose a driver.')).toBeVisible();
  expect(screen.getByText('Enter the street, city, state and ZIP code.')).toBeVisible();
  expect(screen.getByText("The daily limit can't be more than the monthly limit.")).toBeVisible();
});

it("shows the server's field message and keeps what was typed", async () => {
  await openForm();
  const reason = 'Lee Tran already has a card.';
  stubRefusal('post', '/cards', { status: 422, reason, fields: { driverId: reason } });
  fillForm();
  await pressButton('Place order');
  expect(await screen.findByText(reason)).toBeVisible();
  expect(screen.getByLabelText('Shipping address')).toHaveDisplayValue('1 Depot Street');
});

it('reuses the idempotency key on a retry', async () => {
  await openForm();
  stubFailure('post', '/cards', 'timeout');
  fillForm();
  await pressButton('Place order');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubApi('post', '/cards', buildOrderedCard('shipped'));
  fireEvent.press(retryButton);
  await screen.findByText('Card ordered');
  const keys = getRequests('post', '/cards').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('reuses the idempotency key for an order that is edited after a timeout', async () => {
  await openForm();
  stubFailure('post', '/cards', 'timeout');
  fillForm();
  await pressButton('Place order');
  await screen.findByRole('button', { name: 'Retry' });
  stubApi('post', '/cards', buildOrderedCard('shipped'));
  fireEvent.changeText(screen.getByLabelText('Shipping address'), '2 Depot Street');
  await pressButton('Place order');
  await screen.findByText('Card ordered');
  const keys = getRequests('post', '/cards').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('says that the first attempt placed the order when an edited one is refused', async () => {
  await openForm();
  const refusal = { status: 422, code: 'idempotency_key_reused', reason: 'Start again.' };
  stubRefusal('post', '/cards', refusal);
  fillForm();
  await pressButton('Place order');
  expect(await screen.findByText('This card is already ordered')).toBeOnTheScreen();
});
