import type {SheetReview} from '@ustapad/core/features/spreadsheet/hooks/useSheetReview';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Text} from '@components/ui';

interface ColumnGuessesProps {
  columns: SheetReview['columns'];
  onPress: () => void;
}

/** What each filled column became, with its first cells. */
export function ColumnGuesses({
  columns,
  onPress,
}: ColumnGuessesProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Card className="gap-2" onPress={onPress}>
      {columns.map(({label, sample, value}) =>
        sample && value ? (
          <View key={label}>
            <Text
              variant="secondary"
              tone="ink"
              weight="medium">{`${label} → ${t(`spreadsheet.roles.${value}`)}`}</Text>
            <Text variant="secondary" numberOfLines={1}>
              {t('spreadsheet.review.sample', {sample})}
            </Text>
          </View>
        ) : null,
      )}
      <Text tone="brand" weight="semibold">
        {t('spreadsheet.review.changeColumns')}
      </Text>
    </Card>
  );
}
