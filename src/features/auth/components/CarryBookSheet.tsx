import {useCarryBookForm} from '@ustapad/core/forms/account/useCarryBookForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmailField, PasswordField, SaveButton} from '@components/form';
import {BottomSheet, Text} from '@components/ui';

interface CarryBookSheetProps {
  email: string;
  onClose: () => void;
}

export function CarryBookSheet({
  email,
  onClose,
}: CarryBookSheetProps): ReactNode {
  const {t} = useTranslation();
  const register = useCarryBookForm(email);
  const {control, setFocus} = register.form;
  return (
    <BottomSheet
      visible
      title={t('auth.waitingBook.carry')}
      onClose={onClose}
      footer={
        <SaveButton
          saving={register}
          label={t('auth.register.submit')}
          onPress={register.submit}
        />
      }>
      <Text tone="muted">{t('auth.waitingBook.carryIntro')}</Text>
      <EmailField
        control={control}
        name="email"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.newPassword')}
        returnKeyType="go"
        onSubmitEditing={register.submit}
      />
    </BottomSheet>
  );
}
