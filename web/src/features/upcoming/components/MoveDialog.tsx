import type {Day} from '@ustapad/core/domain/records/fields';
import {useMoveForm} from '@ustapad/core/forms/visits/useMoveForm';
import type {Move} from '@ustapad/core/hooks/visits/useDayList';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {DayField} from '@components/form/DayField';

interface MoveDialogProps {
  title: string;
  subtitle: string;
  from: Day;
  moveTo(day: Day): Move;
  onClose(): void;
}

export function MoveDialog({
  from,
  moveTo,
  ...dialog
}: MoveDialogProps): ReactNode {
  const {t} = useTranslation();
  const saving = useMoveForm(from, async day => {
    const {run, undo, doneText} = moveTo(day);
    await run();
    showToast({message: doneText, undo});
  });
  return (
    <FormDialog
      {...dialog}
      width="narrow"
      saving={saving}
      submitLabel={t('dayList.move.submit')}>
      <DayField form={saving.form} name="day" label={t('calendar.field.day')} />
    </FormDialog>
  );
}
