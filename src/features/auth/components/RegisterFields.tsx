import type {NewEmailForm} from '@ustapad/core/forms/account/useSlipCheck';
import type {ReactNode} from 'react';

import {EmailField, EmailSlipBanner, PasswordField} from '@components/form';

interface RegisterFieldsProps {
  register: NewEmailForm;
  passwordLabel: string;
}

export function RegisterFields({
  register,
  passwordLabel,
}: RegisterFieldsProps): ReactNode {
  const {control, setFocus} = register.form;
  return (
    <>
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      {register.slip && <EmailSlipBanner slip={register.slip} />}
      <PasswordField
        isNew
        control={control}
        name="password"
        label={passwordLabel}
        returnKeyType="go"
        onSubmitEditing={register.submit}
      />
    </>
  );
}
