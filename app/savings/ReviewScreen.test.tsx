import { fireEvent, screen } from '@testing-library/react-native';

import { getRequests, renderWithProviders, stubApi, stubRefusal } from '@/testing';
import { buildCard } from '@/testing/cards';
import { buildTransaction } from '@/testing/transactions';
import type { Schema } from '@/types/schema';

import { ReviewScreen } from './ReviewScreen';

jest.useFakeTimers();

const REVIEW_PATH = '/transactions/{transaction_id}/review';
const REASON = "This fuel isn't allowed on the card.";
const PURCHASE: Schema<'FlaggedPurchase'> = {
  transaction: buildTransaction({ needsReview: true }),
  flags: [{ code: 'fuel_not_allowed', reason: REASON }],
  isCardEnabled: true,
};

function stubQueue(items: Schema<'FlaggedPurchase'>[]) {
  stubApi('get', '/flagged-purchases', { items, nextCursor: null });
}

async function renderQueue() {
  stubQueue([PURCHASE]);
  const result = await renderWithProviders(<ReviewScreen />);
  await screen.findByText('Prairie Fuel');
  return result;
}

it('shows why a purchase was flagged', async () => {
  await renderQueue();

  expect(screen.getByText(REASON)).toBeOnTheScreen();
});

it('removes a reviewed purchase from the queue', async () => {
  stubApi('post', REVIEW_PATH, undefined);
  await renderQueue();
  stubQueue([]);

  fireEvent.press(screen.getByText('Mark reviewed'));

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

it('disables the card after a confirmation', async () => {
  stubApi('post', '/cards/{card_id}/disable', buildCard());
  await renderQueue();
  stubQueue([{ ...PURCHASE, isCardEnabled: false }]);

  fireEvent.press(screen.getByText('Disable card'));
  fireEvent.press(screen.getByText('Disable'));

  expect(await screen.findByText('Card is off')).toBeOnTheScreen();
});

it("shows the server's reason for a refusal", async () => {
  stubRefusal('post', REVIEW_PATH, { status: 404, reason: "We couldn't find that transaction." });
  await renderQueue();

  fireEvent.press(screen.getByText('Mark reviewed'));

  expect(await screen.findByText("We couldn't find that transaction.")).toBeOnTheScreen();
});

it('sends nothing while offline', async () => {
  const { setOnline } = await renderQueue();
  await setOnline(false);

  fireEvent.press(screen.getByText('Mark reviewed'));

  expect(getRequests('post', REVIEW_PATH)).toEqual([]);
});
