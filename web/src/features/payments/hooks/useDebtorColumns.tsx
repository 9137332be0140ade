import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {WhoPaidForm} from '@ustapad/core/forms/ledger/useWhoPaidForm';
import {Pencil} from 'lucide-react';
import {useTranslation} from 'react-i18next';

import {Amount, TwoLines} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {IconButton} from '@components/ui/Button';

export function useDebtorColumns(
  rowOf: WhoPaidForm['rowOf'],
  onEdit: (customerId: Id) => void,
): Column<Ledger>[] {
  const {t} = useTranslation();
  return [
    {
      title: t('terms.sort.name'),
      cell: ledger => {
        const {name, address} = ledger.customer;
        const {isTicked, toggle} = rowOf(ledger);
        const box = (
          <input
            type="checkbox"
            data-opens-row
            aria-label={name}
            checked={isTicked}
            onChange={toggle}
            className="size-5 shrink-0 accent-brand"
          />
        );
        return (
          <TwoLines lead={box} detail={address}>
            <span className="block truncate font-medium">{name}</span>
          </TwoLines>
        );
      },
    },
    {
      title: t('terms.sort.balance'),
      className: 'w-40 text-right text-muted max-md:hidden',
      cell: ({balance}) => <Amount value={balance} />,
    },
    {
      title: t('payments.field.amount'),
      className: 'w-44 text-right md:w-52',
      cell: ledger => {
        const {id, name} = ledger.customer;
        const {amount, isTicked} = rowOf(ledger);
        return (
          <div className="flex items-center justify-end gap-1">
            <Amount value={amount} tone={isTicked ? 'paid' : undefined} />
            <IconButton
              icon={Pencil}
              label={t('payments.whoPaid.changeAmount', {name})}
              onClick={() => onEdit(id)}
            />
          </div>
        );
      },
    },
  ];
}
