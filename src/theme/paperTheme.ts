import {
  colors,
  darkColors,
  radius,
  type Palette,
} from '@ustapad/core/theme/tokens';
import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';

function inOurColors(base: MD3Theme, palette: Palette): MD3Theme {
  const {brand, overdue, summary, ink, muted, inverse} = palette;
  const {card, page, border, scrim} = palette;
  return {
    ...base,
    // Paper multiplies this: a floating button's corner is four times it.
    roundness: radius.card / 4,
    colors: {
      ...base.colors,
      primary: brand.DEFAULT,
      onPrimary: inverse,
      primaryContainer: brand.DEFAULT,
      onPrimaryContainer: inverse,
      secondary: brand.DEFAULT,
      secondaryContainer: brand.tint,
      onSecondaryContainer: brand.DEFAULT,
      tertiary: brand.DEFAULT,
      tertiaryContainer: brand.tint,
      onTertiaryContainer: brand.DEFAULT,
      error: overdue.DEFAULT,
      errorContainer: overdue.tint,
      onErrorContainer: overdue.DEFAULT,
      background: page,
      onBackground: ink,
      surface: card,
      onSurface: ink,
      surfaceVariant: border,
      onSurfaceVariant: muted,
      outline: muted,
      outlineVariant: border,
      inverseSurface: summary.tile,
      inverseOnSurface: summary.ink,
      inversePrimary: summary.owed,
      backdrop: `${scrim}80`,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const paperThemes = {
  light: inOurColors(MD3LightTheme, colors),
  dark: inOurColors(MD3DarkTheme, darkColors),
};
