const path = require('node:path');

const appConfig = require('../tailwind.config');

module.exports = {
  ...appConfig,
  content: [...appConfig.content, path.join(__dirname, 'browser/**/*.{ts,tsx}')],
};
