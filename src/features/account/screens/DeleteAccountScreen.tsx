import {useDeleteAccountForm} from '@ustapad/core/forms/account/useAccountForms';
import {useAccountDetails} from '@ustapad/core/hooks/account/useAccountQueries';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/providers/ServicesProvider';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {FormScreen, PasswordField} from '@components/form';
import {Screen, Text} from '@components/ui';
import {DeletionWarning} from '../components/DeletionWarning';
import {GoogleDeleteButton} from '../components/GoogleDeleteButton';
import {ServerReply} from '../components/ServerReply';

interface ProofProps {
  canUseGoogle: boolean;
}

export function DeleteAccountScreen(): ReactNode {
  const {t} = useTranslation();
  const {googleSignIn} = useServices();
  const details = useAccountDetails();

  return (
    <ServerReply title={t('account.delete.action')} query={details}>
      {({hasPassword, hasGoogle}) => {
        const Proof = hasPassword ? PasswordProof : GoogleProof;
        return <Proof canUseGoogle={hasGoogle && googleSignIn.isAvailable} />;
      }}
    </ServerReply>
  );
}

function PasswordProof({canUseGoogle}: ProofProps): ReactNode {
  const {t} = useTranslation();
  const snackbar = useSnackbar();
  const saving = useDeleteAccountForm();
  return (
    <FormScreen
      destructive
      title={t('account.delete.action')}
      saving={saving}
      saveLabel={t('account.delete.confirm')}
      onSaved={() => snackbar.show(t('data.account.deleted'))}>
      <DeletionWarning />
      <PasswordField
        control={saving.form.control}
        name="password"
        label={t('auth.password')}
        hint={t('data.account.passwordProof')}
      />
      {canUseGoogle && <GoogleDeleteButton variant="dangerText" />}
    </FormScreen>
  );
}

function GoogleProof({canUseGoogle}: ProofProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen
      title={t('account.delete.action')}
      footer={canUseGoogle && <GoogleDeleteButton variant="danger" />}>
      <DeletionWarning />
      <Text variant="secondary">
        {t(
          canUseGoogle
            ? 'account.delete.withGoogle'
            : 'account.password.googleOnly',
        )}
      </Text>
    </Screen>
  );
}
