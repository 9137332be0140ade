import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import {Text} from '@components/ui';
import {TextBox} from './TextBox';
import type {TextFieldProps} from './TextField';

/** Holds text, grouped as it is typed. The form's schema turns it into money. */
export function AmountField<Values extends FieldValues>({
  control,
  name,
  large = true,
  ...box
}: TextFieldProps<Values>): ReactNode {
  const format = useFormat();
  const currency = useBook(book => book.settings.currency);
  const {field, fieldState} = useController({control, name});
  return (
    <TextBox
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
      {...box}
      ref={field.ref}
      value={field.value}
      onChangeText={typed =>
        field.onChange(format.typedAmount(field.value, typed))
      }
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
