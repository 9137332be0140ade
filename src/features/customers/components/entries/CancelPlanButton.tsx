import type {PlanView} from '@ustapad/core/hooks/installments/usePlan';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {Button} from '@components/ui';

export function CancelPlanButton({view}: {view: PlanView}): ReactNode {
  const {t} = useTranslation();
  const {run} = useAction();

  if (view.status !== 'active') return null;
  return (
    <Button
      variant="dangerText"
      className="mt-gap"
      label={t('installments.cancel')}
      onPress={() =>
        run(view.cancel, {
          done: t('installments.cancelled'),
          undo: reinstate => reinstate(),
        })
      }
    />
  );
}
