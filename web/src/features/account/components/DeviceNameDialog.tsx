import {useDeviceNameForm} from '@ustapad/core/forms/account/useDeviceNameForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormDialog} from '@components/dialogs/FormDialog';
import {TextField} from '@components/form/TextField';

export function DeviceNameDialog({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const saving = useDeviceNameForm();
  return (
    <FormDialog
      width="narrow"
      title={t('account.devices.renameTitle')}
      saving={saving}
      onClose={onClose}>
      <TextField
        data-first
        form={saving.form}
        name="name"
        label={t('account.devices.name')}
        hint={t('account.devices.nameHint')}
      />
    </FormDialog>
  );
}
