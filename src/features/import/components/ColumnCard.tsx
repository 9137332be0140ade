import type {SheetReview} from '@ustapad/core/features/spreadsheet/hooks/useSheetReview';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useToggle} from '@/hooks/useToggle';
import {Card, Icon, OptionSheet, Text} from '@components/ui';
import {tintClasses, type TintedTone} from '@theme/tones';

type Column = SheetReview['columns'][number];

function toneOf(role: Column['value']): TintedTone {
  if (role === null) return 'owed';
  return role === 'ignored' ? 'muted' : 'brand';
}

export function ColumnCard({column}: {column: Column}): ReactNode {
  const {t} = useTranslation();
  const sheet = useToggle();
  const {label, sample, value, choices, choose} = column;
  const chosen = choices.find(choice => choice.value === value);
  const tone = toneOf(value);

  return (
    <>
      <Card onPress={sheet.open}>
        <Text weight="medium" numberOfLines={1}>
          {label}
        </Text>
        {sample ? (
          <Text variant="secondary" numberOfLines={1}>
            {sample}
          </Text>
        ) : null}
        <View
          className={`mt-2 flex-row items-center gap-2 rounded-control px-3 py-2 ${tintClasses[tone]}`}>
          <Text
            variant="secondary"
            tone={tone}
            weight="semibold"
            className="flex-1">
            {chosen?.label ?? t('spreadsheet.review.chooseRole')}
          </Text>
          <Icon name="chevron-down" size={20} tone={tone} />
        </View>
      </Card>
      <OptionSheet
        visible={sheet.isOpen}
        title={label}
        options={choices}
        value={value}
        onChange={role => role && choose(role)}
        onClose={sheet.close}
      />
    </>
  );
}
