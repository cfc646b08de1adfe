const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// This project runs in Expo Go or a browser, so it needs none of the native build settings.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  backgroundColor: appConfig.backgroundColor,
  extra: appConfig.extra,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
