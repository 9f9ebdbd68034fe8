import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 3,
  getItemAsync: jest.fn(async () => 'stored'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

it('writes items that stay on this device', async () => {
  await secureStorage.setItem('session', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', DEVICE_ONLY);
});

it('reads an item', async () => {
  expect(await secureStorage.getItem('session')).toBe('stored');
});

it('deletes an item', async () => {
  await secureStorage.removeItem('session');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', DEVICE_ONLY);
});
