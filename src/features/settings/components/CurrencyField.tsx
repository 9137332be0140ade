import type {BusinessValues} from '@ustapad/core/forms/settings/useBusinessForm';
import type {SavingForm} from '@ustapad/core/forms/useSavingForm';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChipRow, FilterChip} from '@components/filters';
import {TextField} from '@components/form';

/** Offered as chips, since a phone's keyboard shows only its own country's symbol. */
const USUAL_SYMBOLS = ['₺', '$', '€', '£', '₹'];

export function CurrencyField({
  form,
}: Pick<SavingForm<BusinessValues>, 'form'>): ReactNode {
  const {t} = useTranslation();
  const {control, setValue} = form;
  const currency = useWatch({control, name: 'currency'});

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="currency"
        label={t('settings.business.currency')}
        hint={t('settings.business.currencyHint')}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      <ChipRow wrap>
        {USUAL_SYMBOLS.map(symbol => (
          <FilterChip
            key={symbol}
            role="radio"
            label={symbol}
            selected={symbol === currency}
            onPress={() =>
              setValue('currency', symbol, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}
