import type {SavingForm} from '@ustapad/core/forms/useSavingForm';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner, Button} from '@components/ui';

interface SaveButtonProps {
  saving: Pick<SavingForm<FieldValues>, 'isSaving' | 'failure'>;
  label?: string;
  destructive?: boolean;
  onPress: () => void;
}

/** A form's main button, with the reason above it when saving has failed. */
export function SaveButton({
  saving,
  label,
  destructive = false,
  onPress,
}: SaveButtonProps): ReactNode {
  const {t} = useTranslation();
  const {failure, isSaving} = saving;
  const isRetry = failure?.code === 'offline' && !destructive;
  return (
    <>
      {failure && <Banner kind="error" message={failure.message} />}
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={isRetry ? t('common.retry') : (label ?? t('common.save'))}
        busy={isSaving}
        onPress={onPress}
      />
    </>
  );
}
