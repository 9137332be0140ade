import type {PlanProgress} from '@ustapad/core/domain/installments/planProgress';
import {usePlanActions} from '@ustapad/core/hooks/installments/usePlanActions';
import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {openDialog} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {Button} from '@components/ui/Button';

export function PlanButtons({progress}: {progress: PlanProgress}): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const run = useAction();
  const actions = usePlanActions(progress);
  const {id: planId, customerId} = progress.plan;

  async function cancel(): Promise<void> {
    await actions.cancel();
    showToast({
      ...resultText(t('installments.cancelled'), 'installmentPlans', planId),
      undo: actions.bringBack,
    });
  }

  async function bringBack(): Promise<void> {
    await actions.bringBack();
    showToast({
      ...resultText(t('installments.broughtBack'), 'installmentPlans', planId),
      undo: actions.cancel,
    });
  }

  return (
    <div className="-mr-3 ml-auto flex flex-wrap">
      {actions.canChange && (
        <Button
          isSmall
          variant="quiet"
          onClick={() => openDialog({type: 'planJobs', customerId, planId})}>
          {t('installments.changeJobs')}
        </Button>
      )}
      {actions.canChange && (
        <Button isSmall variant="quietDanger" onClick={() => run(cancel)}>
          {t('installments.cancel')}
        </Button>
      )}
      {actions.canBringBack && (
        <Button isSmall variant="quiet" onClick={() => run(bringBack)}>
          {t('installments.bringBack')}
        </Button>
      )}
    </div>
  );
}
