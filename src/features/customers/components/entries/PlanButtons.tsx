import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {PlanProgress} from '@ustapad/core/domain/installments/planProgress';
import {usePlanActions} from '@ustapad/core/hooks/installments/usePlanActions';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAction} from '@/hooks/useAction';
import {Button} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

export function PlanButtons({progress}: {progress: PlanProgress}): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const navigation = useAppNavigation();
  const {id: planId, customerId} = progress.plan;
  const {run} = useAction();
  const {canChange, canBringBack, cancel, bringBack} = usePlanActions(progress);

  if (!canChange && !canBringBack) return null;
  return (
    <View className="flex-row flex-wrap justify-between border-t border-border px-1 py-0.5">
      {canChange && (
        <Button
          variant="text"
          label={t('installments.changeJobs')}
          onPress={() => navigation.navigate('PlanJobs', {customerId, planId})}
        />
      )}
      {canChange && (
        <Button
          variant="dangerText"
          label={t('installments.cancel')}
          onPress={() =>
            run(cancel, {
              done: resultText(
                t('installments.cancelled'),
                'installmentPlans',
                planId,
              ),
              undo: bringBack,
            })
          }
        />
      )}
      {canBringBack && (
        <Button
          variant="text"
          label={t('installments.bringBack')}
          onPress={() =>
            run(bringBack, {
              done: resultText(
                t('installments.broughtBack'),
                'installmentPlans',
                planId,
              ),
              undo: cancel,
            })
          }
        />
      )}
    </View>
  );
}
