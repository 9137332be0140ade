import type {Money} from '@ustapad/core/domain/records/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';

import {Text, type TextProps} from './Text';

interface AmountProps extends Omit<TextProps, 'children' | 'style'> {
  value: Money;
}

/** Money in the account's currency, in figures that line up in a column. */
export function Amount({value, ...props}: AmountProps): ReactNode {
  const format = useFormat();
  return (
    <Text
      weight="semibold"
      maxFontSizeMultiplier={1.3}
      style={{fontVariant: ['tabular-nums']}}
      {...props}>
      {format.money(value)}
    </Text>
  );
}
