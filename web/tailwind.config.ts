import {tailwindTheme} from '@ustapad/core/theme/tailwindTheme';
import type {Config} from 'tailwindcss';

export default {
  content: {relative: true, files: ['./index.html', './src/**/*.{ts,tsx}']},
  theme: {
    extend: {
      ...tailwindTheme,
      fontFamily: {sans: ['"Inter Variable"', 'system-ui', 'sans-serif']},
      borderColor: {DEFAULT: tailwindTheme.colors.border},
    },
  },
} satisfies Config;
