import {useRegisterForm} from '@ustapad/core/forms/account/useRegisterForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SaveButton} from '@components/form';
import {BottomSheet, Text} from '@components/ui';
import {RegisterFields} from './RegisterFields';

interface CarryBookSheetProps {
  email: string;
  onClose: () => void;
}

export function CarryBookSheet({
  email,
  onClose,
}: CarryBookSheetProps): ReactNode {
  const {t} = useTranslation();
  const register = useRegisterForm(email, {carryBook: true});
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
      <RegisterFields
        register={register}
        passwordLabel={t('auth.newPassword')}
      />
    </BottomSheet>
  );
}
