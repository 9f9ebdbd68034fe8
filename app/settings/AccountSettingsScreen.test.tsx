import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  getRequests,
  pressButton,
  renderApp,
  selectOption,
  stubApi,
  stubRefusal,
} from '@/testing';
import { buildFleetSettings } from '@/testing/fleets';

jest.useFakeTimers();

async function renderSettings(settings = buildFleetSettings()) {
  stubApi('get', '/fleet', settings);
  stubApi('put', '/fleet', settings);
  const result = await renderApp({ path: 'settings' });
  await screen.findByLabelText('Company name');
  return result;
}

const toggleFuel = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));

it('saves the edited settings and leaves without asking', async () => {
  await renderSettings();
  await fillField('Daily', ' $1,200.50 ');
  selectOption('Time zone', 'Pacific Time');
  toggleFuel('Premium');
  await pressButton('Save settings');
  await screen.findByRole('tab', { name: 'Account' });
  expect(getRequests('put', '/fleet')[0]?.body).toEqual({
    name: 'Harbor Freightways',
    billingEmail: 'billing@example.com',
    timeZone: 'America/Los_Angeles',
    defaultPerTxn: '300.00',
    defaultDaily: '1200.50',
    defaultMonthly: '5000.00',
    allowedFuels: ['regular', 'premium', 'diesel'],
    version: 1,
  });
});

it.each([
  ['Per purchase', '600', "The per-purchase limit can't be more than the daily limit."],
  ['Monthly', '400', "The daily limit can't be more than the monthly limit."],
  ['Monthly', '10000.01', 'Enter an amount from $0 to $10,000.'],
  ['Daily', '1.005', 'Enter dollars and cents, like 250 or 1,200.50.'],
  ['Company name', '  ', "Enter your company's name."],
])('blocks %s = %j with an inline message', async (label, text, message) => {
  await renderSettings();
  await fillField(label, text);
  await pressButton('Save settings');
  expect(await screen.findByText(message)).toBeVisible();
  expect(getRequests('put', '/fleet')).toHaveLength(0);
});

it('requires one allowed fuel', async () => {
  await renderSettings(buildFleetSettings({ allowedFuels: ['diesel'] }));
  toggleFuel('Diesel');
  await pressButton('Save settings');
  expect(await screen.findByText('Choose at least one fuel.')).toBeVisible();
});

it("merges another manager's change after a conflict, keeping what was typed", async () => {
  await renderSettings();
  await fillField('Daily', '700');
  stubRefusal('put', '/fleet', { status: 409, reason: 'Another manager changed these.' });
  stubApi('get', '/fleet', buildFleetSettings({ name: 'Harbor Lines', version: 2 }));
  await pressButton('Save settings');
  await screen.findByDisplayValue('Harbor Lines');
  await pressButton('Save settings');
  await waitFor(() => expect(getRequests('put', '/fleet')).toHaveLength(2));
  expect(getRequests('put', '/fleet')[1]?.body).toMatchObject({
    name: 'Harbor Lines',
    defaultDaily: '700.00',
    version: 2,
  });
});

it('offers a time zone outside the US list when the fleet has one', async () => {
  await renderSettings(buildFleetSettings({ timeZone: 'America/St_Johns' }));
  expect(screen.getByText('America/St Johns', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('disables saving while offline', async () => {
  const { setOnline } = await renderSettings();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Save settings' })).toBeDisabled();
});

describe('leaving with unsaved changes', () => {
  async function editAndGoBack() {
    await renderSettings();
    await fillField('Company name', 'Harbor Lines');
    await pressButton('Back');
  }

  it('keeps the typed text on Keep editing', async () => {
    await editAndGoBack();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Harbor Lines');
  });

  it('leaves on Discard', async () => {
    await editAndGoBack();
    await pressButton('Discard');
    expect(await screen.findByRole('tab', { name: 'Account' })).toBeVisible();
  });
});
