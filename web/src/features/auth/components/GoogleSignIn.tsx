import {useMutation} from '@tanstack/react-query';
import {codeOf} from '@ustapad/core/data/AppError';
import {useGoogleLinkForm} from '@ustapad/core/forms/account/useAuthForms';
import {useErrorText} from '@ustapad/core/hooks/useErrorText';
import {useClient} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormDialog} from '@components/dialogs/FormDialog';
import {GoogleButton} from '@components/form/GoogleButton';
import {PasswordField} from '@components/form/PasswordField';
import {Notice} from '@components/ui/Notice';

export function GoogleSignIn(): ReactNode {
  const client = useClient();
  const errorText = useErrorText();
  const signIn = useMutation({
    mutationFn: (idToken: string) => client.signInWithGoogle({idToken}),
  });
  const needsPassword =
    signIn.isError && codeOf(signIn.error) === 'google_needs_password';

  return (
    <>
      <GoogleButton onToken={signIn.mutate} />
      {needsPassword ? (
        <LinkDialog idToken={signIn.variables} onClose={signIn.reset} />
      ) : (
        <Notice kind="error">
          {signIn.isError && errorText(signIn.error)}
        </Notice>
      )}
    </>
  );
}

function LinkDialog({
  idToken,
  onClose,
}: {
  idToken: string;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const saving = useGoogleLinkForm(idToken);
  return (
    <FormDialog
      width="narrow"
      title={t('auth.google.linkTitle')}
      saving={saving}
      submitLabel={t('auth.google.link')}
      onClose={onClose}>
      <p className="text-muted">{t('auth.google.linkIntro')}</p>
      <PasswordField
        data-first
        form={saving.form}
        name="password"
        label={t('auth.password')}
      />
    </FormDialog>
  );
}
