import {useGoogleLinkForm} from '@ustapad/core/forms/account/useAuthForms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {PasswordField, SaveButton} from '@components/form';
import {BottomSheet, Text} from '@components/ui';

interface GoogleLinkSheetProps {
  idToken: string;
  onClose: () => void;
}

/** Google joins a password account only once its password has been given. */
export function GoogleLinkSheet({
  idToken,
  onClose,
}: GoogleLinkSheetProps): ReactNode {
  const {t} = useTranslation();
  const link = useGoogleLinkForm(idToken);
  return (
    <BottomSheet
      visible
      title={t('auth.google.linkTitle')}
      onClose={onClose}
      footer={
        <SaveButton
          saving={link}
          label={t('auth.google.link')}
          onPress={link.submit}
        />
      }>
      <Text tone="muted">{t('auth.google.linkIntro')}</Text>
      <PasswordField
        control={link.form.control}
        name="password"
        label={t('auth.password')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={link.submit}
      />
    </BottomSheet>
  );
}
