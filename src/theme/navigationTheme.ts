import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {colors, darkColors, type Palette} from '@ustapad/core/theme/tokens';

function inOurColors(base: Theme, palette: Palette): Theme {
  return {
    ...base,
    colors: {
      primary: palette.brand.DEFAULT,
      background: palette.page,
      card: palette.card,
      text: palette.ink,
      border: palette.border,
      notification: palette.overdue.DEFAULT,
    },
  };
}

export const navigationThemes = {
  light: inOurColors(DefaultTheme, colors),
  dark: inOurColors(DarkTheme, darkColors),
};
