import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY_PREFIX = 'account:';

/** An AsyncStorage key that belongs to one user and is erased at sign-out. */
export function buildAccountKey(userId: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}:${name}`;
}

export async function eraseAccountStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const accountKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX));
  await Promise.all(accountKeys.map((key) => AsyncStorage.removeItem(key)));
}
