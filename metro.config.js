const { createMetroConfig } = require('./scripts/metro/createMetroConfig');

module.exports = createMetroConfig(__dirname);
