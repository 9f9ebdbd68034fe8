import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '@/testing';

import { Button } from '.';

it('ignores a press while loading', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Pay" isLoading onPress={onPress} />);
  await pressButton('Pay');
  expect(onPress).not.toHaveBeenCalled();
});

describe('needsNetwork', () => {
  const renderOffline = (onPress = jest.fn()) =>
    renderWithProviders(<Button label="Pay" needsNetwork onPress={onPress} />, { isOnline: false });

  it('is disabled offline, and a tap shows the offline toast', async () => {
    await renderOffline();
    fireEvent.press(screen.getByTestId('offline-overlay'));
    expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('works again when the network returns', async () => {
    const onPress = jest.fn();
    const { setOnline } = await renderOffline(onPress);
    await setOnline(true);
    await pressButton('Pay');
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
