import {adjustmentOf, lineAmount} from '@ustapad/core/domain/ledger/jobLines';
import type {Money} from '@ustapad/core/domain/records/fields';
import type {Bill} from '@ustapad/core/hooks/ledger/useBill';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {billTotals} from '@ustapad/core/i18n/billTotals';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, Card, FigureRow, Text} from '@components/ui';

/** What the bill will say, to check before it is sent. */
export function BillCard({
  job,
  figures,
}: Pick<Bill, 'job' | 'figures'>): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const adjustment = adjustmentOf(job);
  return (
    <Card className="gap-2">
      <Text weight="semibold">{job.description}</Text>
      {job.lines.map((line, index) => (
        <Row
          key={index}
          label={line.description}
          detail={`${format.quantity(line.quantity)} × ${format.money(line.price)}`}
          amount={lineAmount(line)}
        />
      ))}
      {adjustment !== 0 && (
        <Row label={t('bill.adjustment')} amount={adjustment} />
      )}
      <View className="h-px bg-border" />
      {billTotals(figures, t).map(total => (
        <Row key={total.label} {...total} />
      ))}
    </Card>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  amount: Money;
}

function Row({label, detail, amount}: RowProps): ReactNode {
  return (
    <View accessible className="flex-row">
      <FigureRow align="top" figure={<Amount value={amount} />}>
        <Text>{label}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </FigureRow>
    </View>
  );
}
