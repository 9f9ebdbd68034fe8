import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp, stubApi, stubRefusal } from '@/testing';
import { buildOverride } from '@/testing/cards';

jest.useFakeTimers();

const usedOverride = buildOverride({
  status: 'used',
  decidedBy: { id: 'manager-2', name: 'Ana Ruiz', active: true },
});

beforeEach(async () => {
  stubApi('get', '/limit-overrides', ({ query }) => ({
    items: [query.status === 'requested' ? buildOverride() : usedOverride],
    nextCursor: null,
  }));
  await renderApp({ path: 'limit-overrides' });
  await screen.findByText('$80.00 extra');
});

it("shows the driver's note and spending", () => {
  expect(screen.getByText('“Stuck at Corvin”')).toBeVisible();
  expect(screen.getByText('$180.00 of $500')).toBeVisible();
});

it.each([
  ['Approve', 'approve', 'approved'],
  ['Refuse', 'refuse', 'refused'],
] as const)('answers with one tap on %s', async (label, decision, status) => {
  stubApi('post', `/limit-overrides/{override_id}/${decision}`, buildOverride({ status }));
  stubApi('get', '/limit-overrides', { items: [], nextCursor: null });
  await pressButton(`${label} $80.00 for Lee Tran`);
  expect(await screen.findByText(`$80.00 ${status} for Lee Tran`)).toBeVisible();
  expect(await screen.findByText('No one is waiting')).toBeVisible();
});

it("shows the server's reason when another manager answered first", async () => {
  const reason = 'Ana Ruiz already answered this request.';
  stubRefusal('post', '/limit-overrides/{override_id}/approve', { status: 409, reason });
  await pressButton('Approve $80.00 for Lee Tran');
  expect(await screen.findByText(reason)).toBeVisible();
});

it('lists earlier requests with their decision and no buttons', async () => {
  fireEvent.press(screen.getByText('Earlier'));
  expect(await screen.findByText('Approved by Ana Ruiz')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Approve / })).toBeNull();
});
