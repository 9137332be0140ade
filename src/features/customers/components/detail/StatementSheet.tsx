import {historyOf} from '@ustapad/core/domain/ledger/history';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {Money} from '@ustapad/core/domain/records/fields';
import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import {usePeriod} from '@ustapad/core/hooks/usePeriod';
import {balanceParts} from '@ustapad/core/i18n/balanceParts';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {PeriodPicker} from '@components/filters';
import {Amount, BottomSheet, Button, Card, Text} from '@components/ui';
import {useShareStatement} from '../../hooks/useShareStatement';

const PRESETS = ['thisMonth', 'lastMonth', 'thisYear'] as const;

interface StatementSheetProps {
  ledger: Ledger;
  onClose: () => void;
}

export function StatementSheet({
  ledger,
  onClose,
}: StatementSheetProps): ReactNode {
  const {t} = useTranslation();
  const statement = useShareStatement(ledger);
  const [choice, setChoice] = useState<PeriodChoice>('thisMonth');
  const period = usePeriod(choice);
  const {broughtForward, totals, closingBalance} = useMemo(
    () => historyOf(ledger, period),
    [ledger, period],
  );

  async function send(way: 'share' | 'email'): Promise<void> {
    if (await statement[way](period)) onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('statement.forPeriod')}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="share-variant-outline"
            label={t('statement.share')}
            busy={statement.isSharing}
            onPress={() => send('share')}
          />
          {ledger.customer.email ? (
            <Button
              variant="text"
              label={t('messages.statement.email')}
              disabled={statement.isSharing}
              onPress={() => send('email')}
            />
          ) : null}
        </>
      }>
      <PeriodPicker
        wrap
        presets={PRESETS}
        value={choice}
        onChange={setChoice}
      />
      <Card className="gap-2">
        <Line label={t('statement.broughtForward')} amount={broughtForward} />
        {balanceParts(totals, t).map(({name, label, amount}) => (
          <Line key={name} label={label} amount={amount} />
        ))}
        <View className="h-px bg-border" />
        <Line label={t('statement.closingBalance')} amount={closingBalance} />
      </Card>
    </BottomSheet>
  );
}

function Line({label, amount}: {label: string; amount: Money}): ReactNode {
  const {t} = useTranslation();
  const isCredit = amount < 0;
  return (
    <View accessible className="flex-row items-center gap-gap">
      <Text variant="secondary" className="flex-1">
        {isCredit ? `${label} · ${t('terms.balanceStatus.credit')}` : label}
      </Text>
      <Amount value={Math.abs(amount)} tone={isCredit ? 'paid' : 'ink'} />
    </View>
  );
}
