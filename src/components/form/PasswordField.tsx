import {MIN_PASSWORD_LENGTH} from '@ustapad/core/contract/auth';
import {useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@components/ui';
import {TextField, type TextFieldProps} from './TextField';

type PasswordFieldProps<Values extends FieldValues> = TextFieldProps<Values> & {
  /** Shows the minimum length, and lets the password manager suggest a password. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...field
}: PasswordFieldProps<Values>): ReactNode {
  const {t} = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={
        isNew
          ? t('auth.passwordHint', {length: MIN_PASSWORD_LENGTH})
          : undefined
      }
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...field}
    />
  );
}
