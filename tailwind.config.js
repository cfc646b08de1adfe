const path = require('node:path');

// Tailwind loads this file through jiti, which compiles the TypeScript tokens.
const { colors } = require('./src/theme/colors');
const { fontFamilies } = require('./src/theme/fontFamilies');
const { radii } = require('./src/theme/layout');

function createScale(tokens, unit = '') {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
      `${value}${unit}`,
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...createScale(colors) },
    extend: {
      borderRadius: createScale(radii, 'px'),
      fontFamily: createScale(fontFamilies),
    },
  },
};
