import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequests, renderApp, renderWithProviders, stubApi, stubFailure } from '@/testing';
import { buildInvoice } from '@/testing/billing';
import { buildOverride } from '@/testing/cards';
import { buildDashboard, buildTransaction } from '@/testing/transactions';
import type { Schema } from '@/types/schema';

import { DashboardScreen } from './DashboardScreen';

jest.useFakeTimers();

async function renderDashboard(overrides: Partial<Schema<'Dashboard'>> = {}) {
  stubApi('get', '/dashboard', buildDashboard(overrides));
  const result = await renderWithProviders(<DashboardScreen />);
  await screen.findByTestId('balance-card');
  return result;
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('shows the balance, the credit and the pending holds', async () => {
  await renderDashboard({ holds: { count: 2, amount: '320.00' } });

  expect(screen.getByTestId('balance-card')).toHaveTextContent(
    /\$2,500.00.*\$7,500.00.*\$10,000.*2 pending holds\$320.00/,
  );
  expect(screen.getByLabelText('Credit used')).toHaveAccessibilityValue({ now: 25 });
});

it('shows a new fleet that it has no invoice and no transactions', async () => {
  await renderDashboard({ recentTransactions: [] });

  expect(screen.getByText('No invoice due')).toBeOnTheScreen();
  expect(screen.getByText('No transactions yet')).toBeOnTheScreen();
});

it('warns of low credit', async () => {
  await renderDashboard({ isCreditLow: true });

  expect(screen.getByText('Credit is running low')).toBeOnTheScreen();
});

it.each([
  [1, '1 purchase to review'],
  [100, '100+ purchases to review'],
])('shows reviewCount=%d as "%s"', async (reviewCount, expectedText) => {
  await renderDashboard({ reviewCount });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a limit request that arrives while it is open', async () => {
  stubApi('get', '/limit-overrides', { items: [], nextCursor: null });
  await renderDashboard();
  stubApi('get', '/limit-overrides', { items: [buildOverride()], nextCursor: null });

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByText('Lee Tran asks for $80.00 extra')).toBeOnTheScreen();
});

it("shows a day's spending when its bar is selected", async () => {
  await renderDashboard();

  fireEvent(screen.getByLabelText('Spending by day'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText('$150.00')).toBeOnTheScreen();
});

it('disables Pay while a pending payment covers the invoice', async () => {
  await renderDashboard({
    nextInvoice: buildInvoice({ pending: '500.00', amountPayable: '0.00' }),
  });

  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
  expect(screen.getByText('$500.00 payment pending')).toBeOnTheScreen();
});

it('shows cached figures with their time and disables Pay after an offline cold start', async () => {
  const { setOnline, restart } = await renderDashboard({ nextInvoice: buildInvoice() });
  expect(screen.getByRole('button', { name: 'Pay' })).toBeEnabled();
  await waitFor(async () => expect(await readStoredText()).toContain('7500.00'));
  stubFailure('get', '/dashboard', 'network');
  await setOnline(false);

  await restart();

  expect(await screen.findByText('$2,500.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline · Showing data from /)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

it('keeps its links when the figures fail to load', async () => {
  stubFailure('get', '/dashboard', 'timeout');

  await renderWithProviders(<DashboardScreen />);

  expect(await screen.findByRole('button', { name: /retry|try again/i })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Support' })).toBeOnTheScreen();
});

it('opens the detail of a recent transaction', async () => {
  stubApi('get', '/dashboard', buildDashboard());
  stubApi('get', '/transactions/{transaction_id}', buildTransaction());
  await renderApp({ path: 'dashboard' });

  fireEvent.press(await screen.findByText('Prairie Fuel'));

  expect(await screen.findByText('120,400 mi')).toBeOnTheScreen();
});

it('requests nothing for a driver who follows a link to it', async () => {
  await renderApp({ path: 'dashboard', role: 'driver' });

  expect((await screen.findAllByText(/manager/i)).length).toBeGreaterThan(0);
  expect(getRequests('get', '/dashboard')).toEqual([]);
});

it('offers push once a card has been used', async () => {
  await renderDashboard({ recentTransactions: [buildTransaction()] });

  expect(await screen.findByRole('button', { name: 'Turn on alerts' })).toBeOnTheScreen();
});
