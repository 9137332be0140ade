import {radius, spacing} from '@ustapad/core/theme/tokens';
import {use, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Snackbar, Text, useTheme} from 'react-native-paper';

import {CurrentSnackContext} from '@/providers/SnackbarProvider';

type Position = {top: number} | {bottom: number};

/** Draws the current message, if any, this far from an edge of its parent. */
export function SnackbarOutlet(position: Position): ReactNode {
  const {t} = useTranslation();
  const snack = use(CurrentSnackContext);
  if (!snack) return null;

  return (
    <Snackbar
      visible
      // The provider times it, so that a change of screen does not restart it.
      duration={Infinity}
      action={
        snack.action && {
          label: snack.action.label,
          onPress: () => snack.action?.onPress(),
        }
      }
      onDismiss={snack.dismiss}
      onIconPress={snack.dismiss}
      iconAccessibilityLabel={t('common.close')}
      accessibilityLiveRegion="none"
      wrapperStyle={{bottom: 'auto', paddingBottom: 0, ...position}}
      style={{borderRadius: radius.control, margin: spacing.gap}}>
      <Line>{snack.message}</Line>
      {snack.about ? <Line numberOfLines={2}>{snack.about}</Line> : null}
    </Snackbar>
  );
}

function Line(props: {numberOfLines?: number; children: string}): ReactNode {
  const {colors} = useTheme();
  return (
    <Text
      variant="bodyMedium"
      maxFontSizeMultiplier={1.5}
      style={{color: colors.inverseOnSurface}}
      {...props}
    />
  );
}
