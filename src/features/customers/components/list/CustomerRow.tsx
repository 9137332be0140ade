import type {CustomerSort} from '@ustapad/core/domain/customers/customerList';
import type {Standing} from '@ustapad/core/domain/ledger/standing';
import type {Customer} from '@ustapad/core/domain/records/records';
import {useBook, useStanding} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {
  describeBalanceStatus,
  listedBalance,
} from '@ustapad/core/i18n/listedBalance';
import {describeMatch} from '@ustapad/core/i18n/matchText';
import {BALANCE_TONES} from '@ustapad/core/theme/tones';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AMOUNT_TONES} from '@components/customers';
import {Amount, Avatar, FigureRow, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {CustomerCaption} from './CustomerCaption';

interface CustomerRowProps {
  customer: Customer;
  sort: CustomerSort;
  search: string;
  listsOverdue: boolean;
}

/** Reads its own standing, so a payment redraws this row and no other. */
export const CustomerRow = memo(function CustomerRow({
  customer,
  search,
  ...props
}: CustomerRowProps): ReactNode {
  const {t} = useTranslation();
  const standing = useStanding(customer.id);
  if (!standing) return null;

  const match = describeMatch(standing, search, t);
  return <RowContent standing={standing} match={match} {...props} />;
});

interface RowContentProps extends Pick<
  CustomerRowProps,
  'sort' | 'listsOverdue'
> {
  standing: Standing;
  match: string | null;
}

/** Knows nothing of the search, so a keystroke redraws it only if the match changes. */
const RowContent = memo(function RowContent({
  standing,
  match,
  sort,
  listsOverdue,
}: RowContentProps): ReactNode {
  const {customer} = standing;
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useBook(book => book.today);

  const {status, amount, wholeBalance} = listedBalance(standing, listsOverdue);
  const tone = BALANCE_TONES[status];
  const figure = (
    <View className="items-end">
      <Amount value={amount} tone={AMOUNT_TONES[status]} />
      <Text
        variant="caption"
        weight="medium"
        tone={tone}
        maxFontSizeMultiplier={1.4}>
        {describeBalanceStatus(standing, today, t)}
      </Text>
    </View>
  );

  return (
    <Pressable
      role="button"
      className="min-h-[54px] flex-row items-center gap-2.5 border-t border-border bg-card px-page py-1.5 active:bg-brand-tint"
      onPress={() =>
        navigation.navigate('CustomerDetail', {customerId: customer.id})
      }>
      <Avatar name={customer.name} size={36} />
      <FigureRow figure={figure}>
        <Text weight="semibold" numberOfLines={2}>
          {customer.name}
        </Text>
        <CustomerCaption standing={standing} sort={sort} match={match} />
        {wholeBalance !== null && (
          <Text variant="caption">
            {t('customers.wholeBalance', {amount: format.money(wholeBalance)})}
          </Text>
        )}
      </FigureRow>
    </Pressable>
  );
});
