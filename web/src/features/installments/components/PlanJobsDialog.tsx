import {usePlanJobsForm} from '@ustapad/core/forms/installments/usePlanJobsForm';
import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {CustomerFormDialog} from '@components/dialogs/CustomerFormDialog';
import {Notice} from '@components/ui/Notice';
import {JobsField} from './JobsField';

export function PlanJobsDialog(target: Dialogs['planJobs']): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const saving = usePlanJobsForm(target);

  return (
    <CustomerFormDialog
      customerId={target.customerId}
      title={t('installments.changeJobs')}
      saving={saving}
      onClose={closeDialog}
      onSaved={() =>
        showToast(
          resultText(
            t('installments.saved'),
            'installmentPlans',
            target.planId,
          ),
        )
      }>
      <Notice kind="info">{saving.hint}</Notice>
      <JobsField jobs={saving.jobs} />
    </CustomerFormDialog>
  );
}
