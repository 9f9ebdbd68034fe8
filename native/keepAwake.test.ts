import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('releases the lock that it acquired', async () => {
  await keepAwake.activate();
  await keepAwake.deactivate();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('directions');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('directions');
});
