const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro configuration of both Expo projects: the production one and the development one. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Bundled data ships as assets: an imported .json file would be compiled into the bytecode.
  config.resolver.assetExts.push('inkdata', 'inktiles');

  return withNativeWind(config, {
    input: path.join(__dirname, '../../global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.js'),
    // NativeWind's default of 14 gives phones smaller spacing than Tailwind's scale.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
