const {
  colorVariables,
  tailwindTheme,
} = require('./core/src/theme/tailwindTheme.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  theme: {extend: tailwindTheme},
  plugins: [({addBase}) => addBase(colorVariables)],
};
