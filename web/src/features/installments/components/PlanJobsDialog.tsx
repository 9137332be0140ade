import {usePlanJobsForm} from '@ustapad/core/forms/installments/usePlanJobsForm';
import {useLedger} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {FormDialog} from '@components/dialogs/FormDialog';
import {Notice} from '@components/ui/Notice';
import {JobsField} from './JobsField';

export function PlanJobsDialog(target: Dialogs['planJobs']): ReactNode {
  const {t} = useTranslation();
  const name = useLedger(target.customerId)?.customer.name;
  const saving = usePlanJobsForm(target);

  return (
    <FormDialog
      title={t('installments.changeJobs')}
      subtitle={name}
      saving={saving}
      onClose={closeDialog}
      onSaved={() => showToast({message: t('installments.saved')})}>
      <Notice kind="info">{saving.hint}</Notice>
      <JobsField jobs={saving.jobs} />
    </FormDialog>
  );
}
