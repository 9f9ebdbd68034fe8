const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const UNWATCHED_DIRECTORIES = ['dev/.data', 'server', 'screenshots', 'test-results'];

const config = getDefaultConfig(__dirname);

config.watchFolders = [ROOT_DIRECTORY];
config.resolver.blockList = [
  config.resolver.blockList,
  ...UNWATCHED_DIRECTORIES.map(
    (directory) => new RegExp(`^${path.join(ROOT_DIRECTORY, directory).replace(/\W/g, '\\$&')}/`),
  ),
].flat();
// Babel inlines the API address into the bundle, so a cache is valid for one address only.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
