import type {CountryValues} from '@ustapad/core/forms/settings/useCountryChoice';
import type {ReactNode} from 'react';
import {useController, type Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ChipRow, FilterChip} from '@components/filters';
import {TextField} from '@components/form';
import type {FieldProps} from '@components/form/fieldProps';

/** Offered as chips, since a phone's keyboard shows only its own country's symbol. */
const USUAL_SYMBOLS = ['₺', '$', '€', '£', '₹'];

export function CurrencyField<Values extends CountryValues>({
  control,
}: Pick<FieldProps<Values>, 'control'>): ReactNode {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'currency' as Path<Values>});

  return (
    <View className="gap-1">
      <TextField
        control={control}
        name={field.name}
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
            selected={symbol === field.value}
            onPress={() => field.onChange(symbol)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
