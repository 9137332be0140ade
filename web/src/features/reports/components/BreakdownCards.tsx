import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {PAYMENT_METHODS} from '@ustapad/core/domain/records/records';
import type {
  AgingRow,
  PeriodReport,
} from '@ustapad/core/domain/reports/reports';
import {agingTone} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {Amount} from '@components/table/cells';
import {SectionCard} from '@components/ui/SectionCard';
import {Breakdown, type Part} from './Breakdown';

export function AgingCard({aging}: {aging: AgingRow[]}): ReactNode {
  const {t} = useTranslation();
  const parts = aging.map(({bucket, amount}): Part => ({
    key: bucket,
    label: t(`terms.aging.${bucket}`),
    amount,
    tone: agingTone(bucket),
    to: `/customers?aging=${bucket}&sort=balance`,
  }));
  return (
    <SectionCard title={t('reports.aging')}>
      <Breakdown parts={parts} empty={t('reports.nothingOwed')} />
    </SectionCard>
  );
}

export function LargestDebtsCard({ledgers}: {ledgers: Ledger[]}): ReactNode {
  const {t} = useTranslation();
  const parts = ledgers.map(({customer: {id, name}, balance}): Part => ({
    key: id,
    label: name,
    amount: balance,
    tone: 'owed',
    to: `/customers/${id}`,
  }));
  const seeAll = (
    <Link to="/customers?balance=1&sort=balance" className="link">
      {t('reports.seeAll')}
    </Link>
  );
  return (
    <SectionCard
      title={t('reports.largestDebts')}
      action={parts.length > 0 && seeAll}>
      <Breakdown parts={parts} empty={t('reports.nothingOwed')} />
    </SectionCard>
  );
}

export function MethodsCard({
  report: {byMethod, refunded},
}: {
  report: PeriodReport;
}): ReactNode {
  const {t} = useTranslation();
  const parts = PAYMENT_METHODS.map((method): Part => ({
    key: method,
    label: t(`terms.method.${method}`),
    amount: byMethod[method],
    tone: 'paid',
  }));
  return (
    <SectionCard title={t('reports.byMethod')}>
      <Breakdown parts={parts} empty={t('reports.nothingCollected')} />
      {refunded > 0 && (
        <p className="flex justify-between">
          {t('reports.refunded')}
          <Amount value={-refunded} />
        </p>
      )}
    </SectionCard>
  );
}
