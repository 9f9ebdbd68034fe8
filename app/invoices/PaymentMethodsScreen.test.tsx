import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequests, pressButton, renderApp, selectOption, stubApi, stubRefusal } from '@/testing';
import { buildPaymentMethod } from '@/testing/billing';
import type { PaymentMethod } from '@/types/billing';

jest.useFakeTimers();

const checking = buildPaymentMethod();
const savings = buildPaymentMethod({ id: 'method-2', last4: '2290', isDefault: false });

const stubMethods = (items: PaymentMethod[]) =>
  stubApi('get', '/payment-methods', { items, nextCursor: null });

async function renderList(methods: PaymentMethod[]) {
  stubMethods(methods);
  await renderApp({ path: 'payment-methods' });
  await screen.findAllByText(methods[0]?.bankName ?? 'No bank accounts');
}

async function fillForm(routingNumber: string, accountNumber: string, repeatedNumber: string) {
  await renderList([]);
  await pressButton('Add bank account');
  fireEvent.changeText(await screen.findByLabelText('Name on the account'), 'Test Freight');
  fireEvent.changeText(screen.getByLabelText('Routing number'), routingNumber);
  fireEvent.changeText(screen.getByLabelText('Account number'), accountNumber);
  fireEvent.changeText(screen.getByLabelText('Account number again'), repeatedNumber);
}

describe('the list', () => {
  it('changes the default account', async () => {
    await renderList([checking, savings]);
    stubApi('put', '/payment-methods/{method_id}/default', savings);
    stubMethods([
      { ...checking, isDefault: false },
      { ...savings, isDefault: true },
    ]);
    await pressButton('Make default: account ending in 2290');
    expect(await screen.findByLabelText('Make default: account ending in 6789')).toBeVisible();
    expect(getRequests('put', '/payment-methods/{method_id}/default')[0]?.url).toContain(
      savings.id,
    );
  });

  it('removes an account after confirmation', async () => {
    await renderList([checking]);
    stubApi('delete', '/payment-methods/{method_id}', undefined);
    stubMethods([]);
    await pressButton('Remove account ending in 6789');
    await pressButton('Remove bank account');
    expect(await screen.findByText('No bank accounts')).toBeVisible();
  });

  it("shows the server's reason when an account cannot be removed", async () => {
    await renderList([checking]);
    stubRefusal('delete', '/payment-methods/{method_id}', { status: 409, reason: 'Pending.' });
    await pressButton('Remove account ending in 6789');
    await pressButton('Remove bank account');
    expect(await screen.findByText('Pending.')).toBeVisible();
  });
});

describe('adding an account', () => {
  it('sends the digits without separators and returns to the updated list', async () => {
    await fillForm('1234 5678 0', '0009-6789', '00096789');
    await selectOption('Account type', 'Savings');
    stubApi('post', '/payment-methods', checking);
    stubMethods([checking]);
    await pressButton('Save account');
    await waitFor(() => expect(screen.getByText('Prairie State Bank')).toBeVisible());
    expect(getRequests('post', '/payment-methods')[0]?.body).toEqual({
      holderName: 'Test Freight',
      accountType: 'savings',
      routingNumber: '123456780',
      accountNumber: '00096789',
    });
  });

  it.each([
    ['1234', '6789', '6789', 'A routing number has 9 digits.'],
    ['123456780', '678', '678', 'An account number has 4 to 17 digits.'],
    ['123456780', '6789', '6798', "The account numbers don't match."],
  ])('refuses %s, %s, %s with an inline message', async (routing, account, repeated, message) => {
    await fillForm(routing, account, repeated);
    await pressButton('Save account');
    expect(await screen.findByText(message)).toBeVisible();
    expect(getRequests('post', '/payment-methods')).toHaveLength(0);
  });

  it("shows the server's message beside the routing number and keeps the input", async () => {
    await fillForm('123456789', '6789', '6789');
    const fields = { routingNumber: 'Check each digit.' };
    stubRefusal('post', '/payment-methods', { status: 422, reason: 'Invalid.', fields });
    await pressButton('Save account');
    expect(await screen.findByText('Check each digit.')).toBeVisible();
    expect(screen.getByLabelText('Account number')).toHaveDisplayValue('6789');
  });
});
