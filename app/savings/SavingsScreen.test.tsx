import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  getRequests,
  pressButton,
  renderApp,
  renderWithProviders,
  stubApi,
  stubRefusal,
} from '@/testing';
import { buildTransaction, buildTransactionPage } from '@/testing/transactions';
import type { Schema } from '@/types/schema';

import { SavingsScreen } from './SavingsScreen';

jest.useFakeTimers({ now: new Date('2027-01-10T18:00:00Z') });

const TOTALS = {
  purchaseCount: 12,
  total: '4200.00',
  gallons: '1200.000',
  discountTotal: '72.00',
  missedSavings: '31.50',
};
const REPORT: Schema<'SavingsReport'> = {
  totals: TOTALS,
  interval: 'day',
  periods: [{ startDate: '2026-09-07', totals: TOTALS }],
  drivers: [{ driver: { id: 'driver-1', name: 'Lee Tran' }, totals: TOTALS }],
  driverCount: 1,
};

async function renderReport(overrides: Partial<typeof REPORT> = {}) {
  stubApi('get', '/savings', { ...REPORT, ...overrides });
  return renderWithProviders(<SavingsScreen />);
}

it('shows the discounts earned', async () => {
  await renderReport();

  expect(
    within(await screen.findByTestId('savings-summary')).getByText('$72.00'),
  ).toBeOnTheScreen();
});

it("shows each driver's missed savings", async () => {
  await renderReport();

  expect(await screen.findByLabelText(/^Lee Tran, \$31\.50 missed/)).toBeOnTheScreen();
});

it("opens a driver's transactions on the report's dates", async () => {
  stubApi('get', '/savings', REPORT);
  stubApi('get', '/transactions', buildTransactionPage([buildTransaction()]));
  await renderApp({ path: 'savings' });

  await pressButton(/^Lee Tran/);

  await screen.findByText('Prairie Fuel');
  expect(getRequests('get', '/transactions').at(-1)?.query).toEqual({
    ...getRequests('get', '/savings')[0]?.query,
    driverId: 'driver-1',
  });
});

it('says when the ranking omits drivers', async () => {
  await renderReport({ driverCount: 80 });

  expect(await screen.findByText(/The top 1 of 80 are shown/)).toBeOnTheScreen();
});

it('charts the chosen figure', async () => {
  await renderReport();

  fireEvent.press(await screen.findByRole('radio', { name: 'Discounts' }));

  expect(screen.getByText('Discounts by day')).toBeOnTheScreen();
});

it('requests the chosen dates', async () => {
  await renderReport();
  fireEvent.press(screen.getByText('Last 30 days'));

  fireEvent.press(await screen.findByText('Today'));

  await waitFor(() => expect(getRequests('get', '/savings')).toHaveLength(2));
  const { startDate, endDate } = getRequests('get', '/savings')[1]!.query;
  expect(startDate).toBe(endDate);
});

it('names the chosen preset when another has the same dates', async () => {
  await renderReport();
  await pressButton('Dates: Last 30 days');

  fireEvent.press(await screen.findByRole('radio', { name: 'This year' }));

  expect(await screen.findByRole('button', { name: 'Dates: This year' })).toBeOnTheScreen();
});

it('exports the transactions of its dates', async () => {
  const { adapters } = await renderReport();
  const shareRemoteFile = jest.spyOn(adapters.fileSharing, 'shareRemoteFile');

  fireEvent.press(await screen.findByLabelText('Export CSV'));

  await waitFor(() =>
    expect(shareRemoteFile.mock.lastCall?.[0].url).toMatch(
      /\/transactions\/export\?startDate=[\d-]+&endDate=[\d-]+$/,
    ),
  );
});

it('shows the empty state', async () => {
  await renderReport({ drivers: [], driverCount: 0 });

  expect(await screen.findByText('No purchases on these dates')).toBeOnTheScreen();
});

it("shows the server's reason for a refused range", async () => {
  stubRefusal('get', '/savings', { status: 422, reason: 'Choose a shorter range.' });
  await renderWithProviders(<SavingsScreen />);

  expect(await screen.findByText('Choose a shorter range.')).toBeOnTheScreen();
});
