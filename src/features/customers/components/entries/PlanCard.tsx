import type {PlanView} from '@ustapad/core/hooks/installments/usePlan';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {PLAN_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAction} from '@/hooks/useAction';
import {Banner, Card, ProgressBar, StatusPill, Text} from '@components/ui';

export function PlanCard({view}: {view: PlanView}): ReactNode {
  const {plan, paid, unlinked, shownAs} = view;
  const {t} = useTranslation();
  const format = useFormat();
  const {run} = useAction();
  const progress = t('installments.progress', {
    paid: format.money(paid),
    total: format.money(plan.total),
  });

  const apply = (): void =>
    void run(view.applyUnlinked, {
      done: t('installments.applied'),
      undo: unlink => unlink(),
    });

  return (
    <>
      <Card className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-gap">
          <Text weight="semibold">
            {t('installments.count', {count: plan.count})} ·{' '}
            {t(`terms.frequency.${plan.frequency}`)}
          </Text>
          <StatusPill
            label={t(`terms.planStatus.${shownAs}`)}
            tone={PLAN_TONES[shownAs]}
          />
        </View>
        <ProgressBar
          fraction={paid / plan.total}
          label={progress}
          tone="paid"
        />
        <Text variant="secondary">{progress}</Text>
      </Card>
      {unlinked > 0 && (
        <Banner
          message={t('installments.unlinked', {amount: format.money(unlinked)})}
          action={{label: t('installments.apply'), onPress: apply}}
        />
      )}
    </>
  );
}
