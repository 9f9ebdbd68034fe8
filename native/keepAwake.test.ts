import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

it('releases the lock that it acquired', async () => {
  await keepAwake.activate();
  await keepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('directions');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('directions');
});

it('does not reject when the activity is gone', async () => {
  jest.mocked(activateKeepAwakeAsync).mockRejectedValueOnce(new Error('no activity'));
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('no activity'));

  await expect(keepAwake.activate()).resolves.toBeUndefined();
  await expect(keepAwake.deactivate()).resolves.toBeUndefined();
});
