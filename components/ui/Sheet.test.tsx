import { useIsFocused } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { mockBackButton, pressButton, renderWithProviders } from '@/testing';

import { Sheet, Text } from '.';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

beforeEach(() => jest.mocked(useIsFocused).mockReturnValue(true));

async function renderSheet(isOpen: boolean) {
  const onClose = jest.fn();
  await renderWithProviders(
    <>
      <Text>Background</Text>
      <Sheet isOpen={isOpen} onClose={onClose} title="Filters">
        <Text>Content</Text>
      </Sheet>
    </>,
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
  const pressBack = mockBackButton();
  const onClose = await renderSheet(true);
  expect(await pressBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it("leaves Android's back button alone while closed", async () => {
  const pressBack = mockBackButton();
  await renderSheet(false);
  expect(await pressBack()).toBe(false);
});

it('closes when another screen covers its screen', async () => {
  jest.mocked(useIsFocused).mockReturnValue(false);
  expect(await renderSheet(true)).toHaveBeenCalledTimes(1);
});

it('hides the screen behind it from a screen reader', async () => {
  await renderSheet(true);
  await screen.findByText('Content');
  expect(screen.queryByText('Background')).toBeNull();
  expect(screen.getByText('Background', { includeHiddenElements: true })).toBeOnTheScreen();
});
