import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, getRequests, pressButton, renderApp, stubApi, stubRefusal } from '@/testing';
import { buildCard } from '@/testing/cards';

jest.useFakeTimers();

const listSavedBodies = () => getRequests('put', '/cards/{card_id}/limits').map(({ body }) => body);

const LIMIT_ORDER_MESSAGE = "The per-purchase limit can't be more than the daily limit.";

async function openEditor(card = buildCard()) {
  stubApi('get', '/cards/{card_id}', card);
  stubApi('put', '/cards/{card_id}/limits', card);
  stubApi('get', '/cards/{card_id}/limit-preview', ({ query }) => ({
    dayCount: 30,
    purchaseCount: 9,
    cutShortCount: query.perTxnLimit === '50.00' ? 3 : 0,
    cutShortAmount: '75.00',
    disallowedFuelCount: 0,
  }));
  const result = await renderApp({ route: { name: 'CardLimits', params: { cardId: 'card-1' } } });
  await screen.findByText(/would have covered every purchase/);
  return result;
}

it('saves amounts as people type them, with the version', async () => {
  await openEditor();
  await fillField('Daily', ' $1,200.5 ');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Regular' }));
  await pressButton('Save limits');
  await screen.findByText('Limits saved');
  expect(listSavedBodies()).toEqual([
    {
      perTxnLimit: '200.00',
      dailyLimit: '1200.50',
      monthlyLimit: '4000.00',
      allowedFuels: ['regular', 'diesel'],
      version: 1,
    },
  ]);
});

it('blocks a per-purchase limit above the daily limit', async () => {
  await openEditor();
  await fillField('Per purchase', '600');
  await pressButton('Save limits');
  expect(await screen.findByText(LIMIT_ORDER_MESSAGE)).toBeVisible();
  expect(listSavedBodies()).toEqual([]);
});

it('clears the limit order message when the other amount is corrected', async () => {
  await openEditor();
  await fillField('Per purchase', '600');
  await pressButton('Save limits');
  await screen.findByText(LIMIT_ORDER_MESSAGE);
  await fillField('Daily', '700');
  await waitFor(() => expect(screen.queryByText(LIMIT_ORDER_MESSAGE)).toBeNull());
});

it('previews the purchases that the typed limits would have cut short', async () => {
  await openEditor();
  await fillField('Per purchase', '50');
  expect(await screen.findByText(/cut short 3 purchases in the last 30 days/)).toBeVisible();
});

it("offers only the fleet's fuels", async () => {
  await openEditor(buildCard({ fleetFuels: ['regular', 'diesel'] }));
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

async function saveAfterConcurrentEdit() {
  await openEditor();
  await fillField('Daily', '900');
  stubRefusal('put', '/cards/{card_id}/limits', { status: 409, reason: 'Changed meanwhile.' });
  stubApi('get', '/cards/{card_id}', buildCard({ monthlyLimit: '5000.00', version: 2 }));
  await pressButton('Save limits');
  await screen.findByText('Another manager changed these limits');
}

it("reports another manager's edit once, with the saved limits", async () => {
  await saveAfterConcurrentEdit();
  expect(screen.getByText(/\$500 daily and \$5,000 monthly/)).toBeVisible();
  expect(screen.queryByText('Changed meanwhile.')).toBeNull();
});

it("saves over another manager's edit on request", async () => {
  await saveAfterConcurrentEdit();
  stubApi('put', '/cards/{card_id}/limits', buildCard());
  await pressButton('Save my limits instead');
  await screen.findByText('Limits saved');
  expect(listSavedBodies()).toMatchObject([
    { version: 1 },
    { version: 2, dailyLimit: '900.00', monthlyLimit: '5000.00' },
  ]);
});

it("shows the server's reason for any other refusal", async () => {
  await openEditor();
  stubRefusal('put', '/cards/{card_id}/limits', { status: 409, reason: 'It was replaced.' });
  await pressButton('Save limits');
  expect(await screen.findByText('It was replaced.')).toBeVisible();
});

it('disables saving while offline', async () => {
  const { setOnline } = await openEditor();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Save limits' })).toBeDisabled();
});
