import type {PlanView} from '@ustapad/core/hooks/installments/usePlan';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {PLAN_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {Bar} from '@components/ui/Bar';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {Pill} from '@components/ui/Pill';

export function PlanSummary({view}: {view: PlanView}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const run = useAction();
  const {plan, paid, unlinked, status, shownAs} = view;

  const cancel = (): void =>
    run(async () =>
      showToast({
        message: t('installments.cancelled'),
        undo: await view.cancel(),
      }),
    );
  const apply = (): void =>
    run(async () =>
      showToast({
        message: t('installments.applied'),
        undo: await view.applyUnlinked(),
      }),
    );

  return (
    <div className="space-y-3 border-b p-card md:px-page">
      <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
        <h2 className="text-body font-semibold">
          {t('installments.count', {count: plan.count})} ·{' '}
          {t(`terms.frequency.${plan.frequency}`)}
        </h2>
        <Pill tone={PLAN_TONES[shownAs]}>
          {t(`terms.planStatus.${shownAs}`)}
        </Pill>
        {status === 'active' && (
          <Button
            isSmall
            variant="quietDanger"
            onClick={cancel}
            className="-mr-3 ml-auto">
            {t('installments.cancel')}
          </Button>
        )}
      </div>
      <Bar share={paid / plan.total} tone="paid" />
      <p className="text-muted">
        {t('installments.progress', {
          paid: format.money(paid),
          total: format.money(plan.total),
        })}
      </p>
      <Notice
        kind="info"
        actions={
          <Button isSmall onClick={apply}>
            {t('installments.apply')}
          </Button>
        }>
        {unlinked > 0 &&
          t('installments.unlinked', {amount: format.money(unlinked)})}
      </Notice>
    </div>
  );
}
