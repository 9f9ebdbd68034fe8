import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call before rendering. The result presses the button, and returns whether it was consumed. */
export function mockBackButton(): () => Promise<boolean> {
  let listeners: BackListener[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
  return async () => {
    let isConsumed = false;
    await act(async () => {
      isConsumed = listeners.some((listener) => listener({} as never));
    });
    return isConsumed;
  };
}
