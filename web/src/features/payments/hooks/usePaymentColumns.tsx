import type {EntryRow} from '@ustapad/core/domain/ledger/entries';
import {hasReceipt} from '@ustapad/core/domain/ledger/receipts';
import type {Payment} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {paymentPurpose, paymentTitle} from '@ustapad/core/i18n/entryText';
import {ReceiptText, Trash2} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDelete} from '@/hooks/useDelete';
import {openDialog} from '@/store/dialog.store';
import {Amount, RowButton, TwoLines} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import type {EntryScope} from '@components/table/entryParts';
import {IconButton} from '@components/ui/Button';

/** The columns after the date and the customer. */
export function usePaymentColumns(
  scope: EntryScope,
): Column<EntryRow<Payment>>[] {
  const {t} = useTranslation();
  return [
    {
      title: t('payments.field.method'),
      sortBy: 'method',
      className: scope === 'everyone' ? 'max-sm:hidden' : undefined,
      cell: ({record}) => <Description payment={record} />,
    },
    {
      title: t('web.receiptNo'),
      sortBy: 'receipt',
      className: 'w-28 tabular-nums text-muted max-md:hidden',
      cell: ({record}) => record.receiptNo,
    },
    {
      title: t('payments.field.amount'),
      sortBy: 'amount',
      className: 'w-[max(7rem,var(--amount-width))] text-right',
      cell: ({record}) => (
        <div className="flex justify-end">
          <Amount
            value={record.amount}
            tone={record.kind === 'payment' ? 'paid' : 'muted'}
          />
        </div>
      ),
    },
    {
      title: t('web.actions'),
      hidesTitle: true,
      className: 'w-10 !pl-0 md:w-24',
      cell: ({record}) => <Actions payment={record} />,
    },
  ];
}

function Description({payment}: {payment: Payment}): ReactNode {
  const {t} = useTranslation();
  const purpose = useBook(book => paymentPurpose(payment, book, t));
  const {id: paymentId, customerId, note} = payment;
  return (
    <TwoLines detail={[purpose, note].filter(Boolean).join(' · ')}>
      <RowButton
        onClick={() => openDialog({type: 'payment', customerId, paymentId})}>
        {paymentTitle(payment, t)}
      </RowButton>
    </TwoLines>
  );
}

function Actions({
  payment: {id: paymentId, kind},
}: {
  payment: Payment;
}): ReactNode {
  const {t} = useTranslation();
  const remove = useDelete();
  return (
    <div className="-mr-2 flex justify-end">
      {hasReceipt({kind}) && (
        <IconButton
          icon={ReceiptText}
          label={t('receipt.title')}
          onClick={() => openDialog({type: 'receipt', paymentId})}
        />
      )}
      <IconButton
        icon={Trash2}
        label={t('common.delete')}
        onClick={() =>
          remove('payments', paymentId, t(`payments.deleted.${kind}`))
        }
        className="max-md:hidden"
      />
    </div>
  );
}
