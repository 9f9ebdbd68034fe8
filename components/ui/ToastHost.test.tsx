import { act, fireEvent, screen } from '@testing-library/react-native';

import { showToast } from '@/stores/toastStore';
import { renderWithProviders } from '@/testing';

import { Screen } from '.';

jest.useFakeTimers();

it("appears below the focused screen's header", async () => {
  await renderWithProviders(<Screen title="Cards" />);
  const layoutEvent = { nativeEvent: { layout: { height: 180 } } };
  fireEvent(screen.getByRole('heading', { name: 'Cards' }), 'layout', layoutEvent);

  act(() => showToast({ tone: 'success', title: 'Card disabled' }));

  expect(screen.getByTestId('toast')).toHaveStyle({ top: 188 });
});
