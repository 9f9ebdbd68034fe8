import type { SecureStorageAdapter } from '@/types/adapters/secureStorage';

export const secureStorage: SecureStorageAdapter = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
