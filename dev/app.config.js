const { version } = require('../package.json');

module.exports = {
  name: 'Netgallon',
  slug: 'netgallon-preview',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', favicon: '../assets/icon.png' },
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};
