import {
  colorVariables,
  cssColor,
  tailwindTheme,
} from '@ustapad/core/theme/tailwindTheme';
import type {Config} from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

export default {
  content: {relative: true, files: ['./index.html', './src/**/*.{ts,tsx}']},
  theme: {
    extend: {
      ...tailwindTheme,
      fontFamily: {sans: ['"Inter Variable"', 'system-ui', 'sans-serif']},
      borderColor: {DEFAULT: cssColor('border')},
    },
  },
  plugins: [plugin(api => api.addBase(colorVariables))],
} satisfies Config;
