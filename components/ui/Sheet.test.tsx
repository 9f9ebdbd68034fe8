import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton, renderWithProviders } from '@/testing';

import { Sheet, Text } from '.';

async function renderSheet(isOpen: boolean) {
  const onClose = jest.fn();
  await renderWithProviders(
    <Sheet isOpen={isOpen} onClose={onClose} title="Filters">
      <Text>Content</Text>
    </Sheet>,
  );
  return onClose;
}

it('mounts no content while closed', async () => {
  await renderSheet(false);
  expect(screen.queryByText('Content')).toBeNull();
});

it('closes from its close button', async () => {
  const onClose = await renderSheet(true);
  await pressButton('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

it("consumes Android's back button to close", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await renderSheet(true);
  await screen.findByText('Content');
  const listeners = addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => {
    expect(listeners.reverse().some((listener) => listener({} as never))).toBe(true);
  });
  expect(onClose).toHaveBeenCalledTimes(1);
});
