import {DefaultTheme, type Theme} from '@react-navigation/native';
import {colors} from '@ustapad/core/theme/tokens';

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.brand.DEFAULT,
    background: colors.page,
    card: colors.card,
    text: colors.ink,
    border: colors.border,
    notification: colors.overdue.DEFAULT,
  },
};
