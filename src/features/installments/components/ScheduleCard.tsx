import type {PlanForm} from '@ustapad/core/forms/installments/usePlanForm';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, ChoiceRow, ListSection, Text} from '@components/ui';

export function ScheduleCard({
  form,
  preview,
}: Pick<PlanForm, 'form' | 'preview'>): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {field: rounding} = useController({
    control: form.control,
    name: 'isRounded',
  });

  return (
    <ListSection title={t('installments.preview')}>
      <ChoiceRow
        title={t('installments.field.isRounded')}
        checked={rounding.value}
        onPress={() => rounding.onChange(!rounding.value)}
      />
      {preview.length === 0 && (
        <Text variant="secondary" className="p-card text-center">
          {t('installments.noPreview')}
        </Text>
      )}
      {preview.map(({seq, dueDate, amount}) => (
        <View
          key={seq}
          accessible
          role="listitem"
          className="min-h-touch flex-row items-center gap-gap px-card py-2">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-page">
            <Text
              variant="caption"
              weight="semibold"
              maxFontSizeMultiplier={1.3}>
              {seq}
            </Text>
          </View>
          <Text className="flex-1">{format.day(dueDate)}</Text>
          <Amount value={amount} />
        </View>
      ))}
    </ListSection>
  );
}
