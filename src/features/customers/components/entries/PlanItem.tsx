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
import {View} from 'react-native';

import {ProgressBar, StatusPill, Text} from '@components/ui';
import {PlanButtons} from './PlanButtons';

export function PlanItem({progress}: {progress: PlanProgress}): ReactNode {
  const {plan, paid, shownAs} = progress;
  const {t} = useTranslation();
  const amounts = describePlanProgress(progress, t, useFormat());

  return (
    <>
      <View className="gap-1.5 p-gap">
        <Text role="heading" weight="semibold" numberOfLines={3}>
          {planTitle(progress, t)}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-gap">
          <Text variant="secondary">{describePlanTerms(progress, t)}</Text>
          <StatusPill
            label={t(`terms.planStatus.${shownAs}`)}
            tone={PLAN_TONES[shownAs]}
          />
        </View>
        <ProgressBar fraction={paid / plan.total} label={amounts} tone="paid" />
        <Text variant="secondary">{amounts}</Text>
      </View>
      <PlanButtons progress={progress} />
    </>
  );
}
