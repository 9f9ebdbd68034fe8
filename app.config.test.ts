const API_URL = 'https://api.example.com';
const originalEnvironment = process.env;

function loadConfig(variables: Record<string, string>) {
  process.env = { ...originalEnvironment, ...variables };
  jest.resetModules();
  return jest.requireActual('./app.config').default;
}

afterEach(() => {
  process.env = originalEnvironment;
});

it.each(['preview', 'production'])('refuses a %s build without an https:// API', (profile) => {
  expect(() =>
    loadConfig({ EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: 'http://api.example.com' }),
  ).toThrow('must be an https:// URL');
});

it.each([
  ['ios', 'GOOGLE_MAPS_IOS_API_KEY'],
  ['android', 'GOOGLE_MAPS_ANDROID_API_KEY'],
])('requires the Maps key of an %s build', (platform, keyName) => {
  const variables = { EAS_BUILD_PLATFORM: platform, EXPO_PUBLIC_API_URL: API_URL };
  expect(() => loadConfig({ ...variables, [keyName]: '' })).toThrow(`${keyName} must be set`);
  expect(JSON.stringify(loadConfig({ ...variables, [keyName]: 'maps-key' }))).toContain('maps-key');
});
