import {useDeviceNameForm} from '@ustapad/core/forms/account/useDeviceNameForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SaveButton, TextField} from '@components/form';
import {BottomSheet} from '@components/ui';

export function DeviceNameSheet({onClose}: {onClose: () => void}): ReactNode {
  const {t} = useTranslation();
  const saving = useDeviceNameForm();

  async function save(): Promise<void> {
    if (await saving.submit()) onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('account.devices.renameTitle')}
      onClose={onClose}
      footer={<SaveButton saving={saving} onPress={save} />}>
      <TextField
        autoFocus
        selectTextOnFocus
        control={saving.form.control}
        name="name"
        label={t('account.devices.name')}
        placeholder={t('account.devices.nameExample')}
        hint={t('account.devices.nameHint')}
        onSubmitEditing={save}
      />
    </BottomSheet>
  );
}
