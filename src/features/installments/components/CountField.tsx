import {LIMITS} from '@ustapad/core/domain/records/limits';
import type {PlanForm} from '@ustapad/core/forms/installments/usePlanForm';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextField} from '@components/form';
import {IconButton} from '@components/ui';

const {minInstallments: MIN, maxInstallments: MAX} = LIMITS;

/** Can be stepped as well as typed, so that no keyboard hides the schedule. */
export function CountField({form}: Pick<PlanForm, 'form'>): ReactNode {
  const {t} = useTranslation();
  const typed = useWatch({control: form.control, name: 'count'});
  const count = Number.parseInt(typed, 10) || 0;

  function stepBy(step: number): void {
    const next = Math.min(Math.max(count + step, MIN), MAX);
    form.setValue('count', String(next), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <TextField
      control={form.control}
      name="count"
      label={t('installments.field.count')}
      inputMode="numeric"
      textAlign="center"
      maxFontSizeMultiplier={1.3}
      selectTextOnFocus
      leading={
        <View className="pl-1">
          <IconButton
            icon="minus"
            tone="brand"
            label={t('installments.fewer')}
            disabled={count <= MIN}
            onPress={() => stepBy(-1)}
          />
        </View>
      }
      trailing={
        <IconButton
          icon="plus"
          tone="brand"
          label={t('installments.more')}
          disabled={count >= MAX}
          onPress={() => stepBy(1)}
        />
      }
    />
  );
}
