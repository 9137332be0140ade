import {MIN_PASSWORD_LENGTH} from '@ustapad/core/contract/auth';
import {Eye, EyeOff} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@components/ui/Button';
import {TextField, type TextFieldProps} from './TextField';

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: TextFieldProps<Values> & {isNew?: boolean}): ReactNode {
  const {t} = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      {...props}
      type={isShown ? 'text' : 'password'}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      spellCheck={false}
      hint={isNew && t('auth.passwordHint', {length: MIN_PASSWORD_LENGTH})}
      className="pr-11">
      <IconButton
        icon={isShown ? EyeOff : Eye}
        label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
        onClick={() => setIsShown(!isShown)}
        className="absolute right-0 md:right-1"
      />
    </TextField>
  );
}

/** Tells a password manager whose password a form asks for. */
export function KnownUsername({email}: {email: string}): ReactNode {
  return (
    <input
      hidden
      readOnly
      type="email"
      name="username"
      autoComplete="username"
      value={email}
    />
  );
}
