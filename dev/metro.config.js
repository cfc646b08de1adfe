const path = require('node:path');
const { createMetroConfig } = require('../scripts/metro/createMetroConfig');

module.exports = { ...createMetroConfig(__dirname), watchFolders: [path.join(__dirname, '..')] };
