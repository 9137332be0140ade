import type {BillFigures} from '../domain/ledger/bills';
import type {Money} from '../domain/records/fields';
import type {Translate} from './i18n';

/** The sum under a bill, from its total down to what is left. */
export function billTotals(
  {paid, writtenOff, left}: BillFigures,
  t: Translate,
): {label: string; amount: Money}[] {
  return [
    {label: t('bill.total'), amount: paid + writtenOff + left},
    {label: t('bill.paid'), amount: paid},
    ...(writtenOff > 0
      ? [{label: t('bill.writtenOff'), amount: writtenOff}]
      : []),
    {label: t('bill.left'), amount: left},
  ];
}
