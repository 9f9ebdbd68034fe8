const ES_MODULE_PACKAGES = '@gorhom|@shopify/flash-list|supercluster|kdbush';

function buildProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: [
      '<rootDir>/(server|e2e|dist)/',
      '<rootDir>/dev/(package.json|\\.data)',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/mockModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/testing/resetState.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(buildProject), testTimeout: 120_000 };
