import type {ReactNode} from 'react';
import {useController, type FieldValues} from 'react-hook-form';

import type {FieldProps} from './fieldProps';
import {TextBox, type TextBoxProps} from './TextBox';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...box
}: TextFieldProps<Values>): ReactNode {
  const {field, fieldState} = useController({control, name});
  return (
    <TextBox
      {...box}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
