const path = require('node:path');

const { colors } = require('./src/theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev entry point loads this file from its own directory.
  content: [path.join(__dirname, 'App.tsx'), path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' } },
};
