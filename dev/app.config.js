const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// This project only serves JavaScript, to a browser or to the root project's development build.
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
