import { screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders, stubApi, stubRefusal } from '@/testing';
import { buildDecline, buildHold, buildTransaction } from '@/testing/transactions';
import type { Schema } from '@/types/schema';

import { TransactionDetailScreen } from './TransactionDetailScreen';

const DETAIL_SCREEN = <TransactionDetailScreen route={{ params: { transactionId: 'any' } }} />;
const FLAGS = [{ code: 'above_hold', reason: 'The charge is higher than approved.' } as const];

async function renderDetail(
  transaction: Schema<'TransactionDetail'>,
  role: 'manager' | 'driver' = 'manager',
) {
  stubApi('get', '/transactions/{transaction_id}', transaction);
  await renderWithProviders(DETAIL_SCREEN, { role });
  await screen.findByText('Prairie Fuel');
}

it('shows the gallons, prices, discount and odometer of a purchase', async () => {
  await renderDetail(buildTransaction({ listedPpg: '3.359' }));

  for (const text of [
    '15.000 gal',
    '$3.359',
    '$3.459',
    '−$0.060/gal',
    '$3.399/gal',
    '120,400 mi',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("shows the time in the fleet's time zone", async () => {
  await renderDetail(buildTransaction());

  expect(screen.getByText(/^Sep 7, 2026 at 9:23\sPM$/)).toBeOnTheScreen();
});

it('names the cheaper station nearby', async () => {
  const cheaperStation = { id: 'station-2', name: 'Budget Fuel', address: null };

  await renderDetail(
    buildTransaction({ cheaperStation, cheaperNetPpg: '3.299', missedSavings: '1.50' }),
  );

  expect(screen.getByText('$1.50 less at Budget Fuel')).toBeOnTheScreen();
});

it('explains a hold', async () => {
  await renderDetail(buildHold());

  expect(screen.getByText('$200.00')).toBeOnTheScreen();
  expect(screen.getByText(/hold ends after 24 hours/)).toBeOnTheScreen();
});

it('gives a driver the reason for a limit decline and a way to their limits', async () => {
  await renderDetail(buildDecline(), 'driver');

  expect(screen.getByText('This card has reached its daily limit.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See my limits' })).toBeOnTheScreen();
});

it('offers a driver no card controls', async () => {
  await renderDetail(buildTransaction(), 'driver');

  expect(screen.queryByText('Manage card')).toBeNull();
});

it('gives the reasons why a purchase needs review', async () => {
  const review = { flags: FLAGS, reviewedBy: null, reviewedAt: null };

  await renderDetail(buildTransaction({ needsReview: true, review }));

  expect(screen.getByRole('alert')).toHaveTextContent(/Needs your review.*higher than approved/);
});

it('marks a flagged purchase as reviewed and names the reviewer', async () => {
  const review = { flags: FLAGS, reviewedBy: null, reviewedAt: null };
  await renderDetail(buildTransaction({ needsReview: true, review }));
  const reviewedBy = { id: 'manager-1', name: 'Pat Morgan' };
  const completedReview = { ...review, reviewedBy, reviewedAt: '2026-09-09T15:00:00Z' };
  stubApi('post', '/transactions/{transaction_id}/review', undefined);
  stubApi('get', '/transactions/{transaction_id}', buildTransaction({ review: completedReview }));

  await pressButton('Mark reviewed');

  expect(await screen.findByText('Reviewed by Pat Morgan on Sep 9, 2026')).toBeOnTheScreen();
});

it('links a refund to its purchase', async () => {
  await renderDetail(
    buildTransaction({ kind: 'refund', total: '-9.83', gallons: null, purchaseId: 'purchase-1' }),
  );

  expect(screen.getByText('−$9.83')).toBeOnTheScreen();
  expect(screen.getByText('Original purchase')).toBeOnTheScreen();
});

it("shows the server's reason when the transaction is not visible", async () => {
  const reason = "We couldn't find that transaction.";
  stubRefusal('get', '/transactions/{transaction_id}', { status: 404, reason });

  await renderWithProviders(DETAIL_SCREEN);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
});
