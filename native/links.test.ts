import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { links } from './links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

function subscribe(launchUrl: string | null) {
  const listener = jest.fn();
  jest.mocked(getLinkingURL).mockReturnValue(launchUrl);
  links.subscribe(listener);
  return listener;
}

it('reports the link of a cold start', () => {
  expect(subscribe('netgallon://invite?token=abc')).toHaveBeenCalledWith('invite?token=abc');
});

it('reports a link that arrives while the app runs', () => {
  const listener = subscribe(null);
  jest.mocked(addEventListener).mock.lastCall![1]({ url: 'netgallon://cards/7' });
  expect(listener.mock.calls).toEqual([['cards/7']]);
});

it('ignores another scheme', () => {
  expect(subscribe('exp+netgallon://expo-development-client/')).not.toHaveBeenCalled();
});

it('clears the launch link, so that a later mount does not report it again', () => {
  jest.mocked(clearInitialURL).mockClear();
  subscribe('netgallon://invite?token=abc');
  expect(clearInitialURL).toHaveBeenCalledTimes(1);
});
