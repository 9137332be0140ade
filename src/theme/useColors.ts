import {colors, darkColors, type Palette} from '@ustapad/core/theme/tokens';
import {createContext, use} from 'react';

import {toneColor, type Tone} from './tones';

export const SchemeContext = createContext<'light' | 'dark'>('light');

/** The current theme's colours, for whatever takes a value and not a class. */
export function useColors(): Palette {
  return use(SchemeContext) === 'dark' ? darkColors : colors;
}

export function useToneColor(tone: Tone): string {
  return toneColor(tone, useColors());
}
