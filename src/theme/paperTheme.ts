import {colors, radius} from '@ustapad/core/theme/tokens';
import {MD3LightTheme, type MD3Theme} from 'react-native-paper';

const {brand, overdue, card, page, border, ink, muted} = colors;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  // Paper multiplies this: a floating button's corner is four times it.
  roundness: radius.card / 4,
  colors: {
    ...MD3LightTheme.colors,
    primary: brand.DEFAULT,
    onPrimary: card,
    primaryContainer: brand.DEFAULT,
    onPrimaryContainer: card,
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
    inverseSurface: ink,
    inverseOnSurface: card,
    inversePrimary: colors.summary.owed,
    backdrop: `${ink}80`,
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
