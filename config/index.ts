import Constants from 'expo-constants';
import * as v from 'valibot';

const configSchema = v.object({
  apiUrl: v.string('extra.apiUrl is missing: set EXPO_PUBLIC_API_URL when building the app'),
  appVersion: v.string(),
});

/** Build-time settings, from app.config.ts. */
export const config = v.parse(configSchema, {
  apiUrl: Constants.expoConfig?.extra?.apiUrl,
  appVersion: Constants.expoConfig?.version,
});
