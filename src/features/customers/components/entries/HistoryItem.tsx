import type {Money} from '@ustapad/core/domain/records/fields';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {paymentTitle} from '@ustapad/core/i18n/entryText';
import {jobTitle} from '@ustapad/core/i18n/jobTitle';
import {JOB_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, Text} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import type {HistoryRow} from '../../hooks/useEntryRows';
import {EntrySummary} from './EntrySummary';

/** A line of the notebook page: what happened, and the balance that it left. */
export function HistoryItem({
  line,
  status,
}: Pick<HistoryRow, 'line' | 'status'>): ReactNode {
  const {id, customerId, date, amount, kind} = line.record;
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const isDatedAhead = useBook(book => date > book.today);
  const isJob = line.type === 'job';

  function open(): void {
    if (isJob) navigation.navigate('JobEdit', {customerId, jobId: id});
    else navigation.navigate('PaymentEdit', {customerId, paymentId: id});
  }

  return (
    <View className="flex-row">
      <EntrySummary
        title={isJob ? jobTitle(line.record, t) : paymentTitle(line.record, t)}
        titleLines={1}
        onPress={open}
        figures={
          <>
            <Amount
              value={isJob ? amount : -amount}
              tone={kind === 'payment' ? 'paid' : 'ink'}
            />
            <RunningBalance balance={line.balance} />
          </>
        }>
        <View className="flex-row flex-wrap gap-x-1.5">
          <Text variant="caption">{format.day(date)}</Text>
          {isDatedAhead && (
            <Text variant="caption" weight="semibold">
              {t('customers.history.datedAhead')}
            </Text>
          )}
          {status && (
            <Text variant="caption" weight="semibold" tone={JOB_TONES[status]}>
              {t(`terms.jobStatus.${status}`)}
            </Text>
          )}
        </View>
      </EntrySummary>
    </View>
  );
}

function RunningBalance({balance}: {balance: Money}): ReactNode {
  const {t} = useTranslation();
  const amount = useFormat().money(Math.abs(balance));
  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={1.3}
      style={{fontVariant: ['tabular-nums']}}>
      {t(balance < 0 ? 'documents.inCredit' : 'customers.history.balance', {
        amount,
      })}
    </Text>
  );
}
