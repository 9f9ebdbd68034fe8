import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, pressButton, renderApp, selectOption, stubApi } from '@/testing';
import { buildCard, buildOrderedCard } from '@/testing/cards';

jest.useFakeTimers();

beforeEach(async () => {
  stubApi('get', '/cards/{card_id}', buildCard());
  await renderApp({ path: 'cards/card-1' });
  fireEvent.press(await screen.findByText('Replace card'));
  await screen.findByLabelText('Shipping name');
});

it('requires a reason', async () => {
  await pressButton('Order replacement');
  expect(await screen.findByText('Choose what happened to the card.')).toBeVisible();
});

it.each([
  ['Stolen', /stops working at once/],
  ['Lost', /stops working at once/],
  ['Damaged', /keeps working until the new one is activated/],
])('explains what happens to a card reported %s', async (reason, expectedText) => {
  selectOption('Reason', reason);
  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('ships to the previous address and returns to the replaced card', async () => {
  stubApi('post', '/cards/{card_id}/replace', { ...buildOrderedCard('shipped'), id: 'card-2' });
  const replacedBy = { id: 'card-2', last4: null };
  const replacedCard = buildCard({ status: 'replaced', state: 'replaced_disabled', replacedBy });
  stubApi('get', '/cards/{card_id}', replacedCard);
  selectOption('Reason', 'Stolen');
  await pressButton('Order replacement');
  expect(await screen.findByRole('button', { name: /Replacement card/ })).toBeVisible();
  expect(getRequests('post', '/cards/{card_id}/replace')[0]?.body).toEqual({
    reason: 'stolen',
    shipName: 'Lee Tran',
    shipAddress: '1 Depot Street',
  });
});
