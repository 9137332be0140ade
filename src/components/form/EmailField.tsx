import type {ComponentProps, ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {TextField} from './TextField';

type EmailFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof TextField<Values>>,
  'label'
> & {label?: string};

export function EmailField<Values extends FieldValues>(
  field: EmailFieldProps<Values>,
): ReactNode {
  const {t} = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      // iOS offers a saved password only beside a field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...field}
    />
  );
}
