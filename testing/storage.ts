import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** The query cache is written with a delay, which a test must await before a restart. */
export async function waitForStoredText(text: string): Promise<void> {
  await waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).toContain(text);
  });
}
