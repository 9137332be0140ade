import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';

import {Text} from '@components/ui';
import {TextField, type TextFieldProps} from './TextField';

/** Holds the text as typed. The form's schema turns it into money. */
export function AmountField<Values extends FieldValues>({
  large = true,
  ...field
}: TextFieldProps<Values>): ReactNode {
  const format = useFormat();
  const currency = useBook(book => book.settings.currency);
  return (
    <TextField
      large={large}
      inputMode="decimal"
      selectTextOnFocus
      placeholder={format.amount(0)}
      leading={
        <Text
          variant={large ? 'title' : 'body'}
          tone="muted"
          weight="medium"
          className="pl-card">
          {currency}
        </Text>
      }
      {...field}
    />
  );
}
