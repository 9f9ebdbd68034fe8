import { screen } from '@testing-library/react-native';

import { AccountMenu } from '@/components/account/AccountMenu';
import { ShortcutGrid } from '@/components/dashboard/ShortcutGrid';
import { getRequests, renderWithProviders, stubApi } from '@/testing';

jest.useFakeTimers();

beforeEach(() => stubApi('get', '/chat/unread-count', { count: 2 }));

it("shows the unread count on the Dashboard's support tile", async () => {
  await renderWithProviders(<ShortcutGrid />);

  expect(await screen.findByRole('button', { name: 'Support, 2 unread' })).toBeOnTheScreen();
});

it("shows the unread count on the Account tab's support row", async () => {
  await renderWithProviders(<AccountMenu />);

  expect(await screen.findByRole('button', { name: 'Support chat, 2 unread' })).toBeOnTheScreen();
});

it('does not request the count for a driver', async () => {
  await renderWithProviders(<AccountMenu />, { role: 'driver' });
  await screen.findByText('Notification settings');

  expect(getRequests('get', '/chat/unread-count')).toEqual([]);
});
