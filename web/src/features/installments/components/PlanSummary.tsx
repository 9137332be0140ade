import type {PlanProgress} from '@ustapad/core/domain/installments/planProgress';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {
  describePlanProgress,
  describePlanTerms,
  planTitle,
} from '@ustapad/core/i18n/planText';
import {PLAN_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Bar} from '@components/ui/Bar';
import {Pill} from '@components/ui/Pill';
import {PlanButtons} from './PlanButtons';

export function PlanSummary({progress}: {progress: PlanProgress}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {plan, paid, shownAs} = progress;

  return (
    <div className="space-y-3 border-b p-card last:border-b-0 md:px-page">
      <div className="flex flex-wrap items-center gap-x-3 gap-y-1">
        <h2 className="min-w-0 break-words text-body font-semibold">
          {planTitle(progress, t)}
        </h2>
        <span className="text-muted">{describePlanTerms(progress, t)}</span>
        <Pill tone={PLAN_TONES[shownAs]}>
          {t(`terms.planStatus.${shownAs}`)}
        </Pill>
        <PlanButtons progress={progress} />
      </div>
      <Bar share={paid / plan.total} tone="paid" />
      <p className="text-muted">{describePlanProgress(progress, t, format)}</p>
    </div>
  );
}
