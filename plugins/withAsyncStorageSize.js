const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB AsyncStorage limit, which a large reading list exceeds. */
module.exports = function withAsyncStorageSize(expoConfig, { sizeInMegabytes }) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((property) => property.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeInMegabytes) },
    ];
    return config;
  });
};
