import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {refundable} from '@ustapad/core/domain/ledger/refunds';
import {
  CalendarClock,
  CalendarRange,
  Eraser,
  FileText,
  Landmark,
  Link2,
  Merge,
  MessageCircle,
  Undo2,
  type LucideIcon,
} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog, type DialogRequest} from '@/store/dialog.store';
import {Chip} from '@components/filters/Chip';

export function CustomerActions({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const customerId = ledger.customer.id;
  return (
    <div className="flex gap-2 whitespace-nowrap max-md:-mx-card max-md:overflow-x-auto max-md:px-card md:flex-wrap md:max-xl:*:px-2.5 md:max-xl:*:text-[13px] print:hidden">
      <Action
        icon={FileText}
        label={t('statement.action')}
        opens={{type: 'statement', customerId}}
      />
      <Action
        icon={Link2}
        label={t('statementLink.title')}
        opens={{type: 'statementLink', customerId}}
      />
      <Action
        icon={MessageCircle}
        label={t('messages.title')}
        opens={{type: 'message', customerId}}
      />
      <Action
        icon={CalendarClock}
        label={t('calendar.setAppointment')}
        opens={{type: 'appointment', customerId}}
      />
      <Action
        icon={Landmark}
        label={t('howToPay.show')}
        opens={{type: 'howToPay', customerId}}
      />
      {ledger.balance > 0 && (
        <>
          <Action
            icon={CalendarRange}
            label={t('installments.split')}
            opens={{type: 'plan', customerId}}
          />
          <Action
            icon={Eraser}
            label={t('payments.addWriteOff')}
            opens={{type: 'payment', customerId, kind: 'write_off'}}
          />
        </>
      )}
      {refundable(ledger) > 0 && (
        <Action
          icon={Undo2}
          label={t('jobs.addRefund')}
          opens={{type: 'job', customerId, kind: 'refund'}}
        />
      )}
      <Action
        icon={Merge}
        label={t('customers.merge.confirm')}
        opens={{
          type: 'chooseCustomer',
          title: t('customers.merge.action'),
          otherThanId: customerId,
          onChosen: twinId =>
            openDialog({type: 'merge', keptId: customerId, twinId}),
        }}
      />
    </div>
  );
}

function Action({
  icon: Icon,
  label,
  opens,
}: {
  icon: LucideIcon;
  label: string;
  opens: DialogRequest;
}): ReactNode {
  return (
    <Chip onClick={() => openDialog(opens)}>
      <Icon size={15} className="md:max-xl:hidden" />
      {label}
    </Chip>
  );
}
