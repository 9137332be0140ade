import {
  DEFAULT_QUERY,
  type CustomerQuery,
} from '@ustapad/core/domain/customers/customerList';
import type {Id} from '@ustapad/core/domain/records/fields';
import {
  useCustomerList,
  useIsListComplete,
} from '@ustapad/core/hooks/customers/useCustomerList';
import {useStanding} from '@ustapad/core/hooks/useBook';
import {describeMatch} from '@ustapad/core/i18n/matchText';
import {UserPlus} from 'lucide-react';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {closeDialog, openDialog, type Dialogs} from '@/store/dialog.store';
import {Dialog, DialogBody} from '@components/dialogs/Dialog';
import {JustSavedNotice} from '@components/dialogs/JustSavedNotice';
import {useEnterGuard} from '@components/dialogs/useEnterGuard';
import {SearchBox} from '@components/filters/SearchBox';
import {walkRows} from '@components/table/rowFocus';
import {Avatar} from '@components/ui/Avatar';
import {Loading} from '@components/ui/EmptyState';
import {IconBadge} from '@components/ui/IconBadge';
import {useWaitForMatches} from '../../hooks/useWaitForMatches';
import {Balance, BalanceStatusPill} from '../BalanceStatus';

const MOST_LISTED = 6;
// While the search box has the focus, the row that Enter would choose is tinted.
const ROW =
  'flex min-h-14 w-full items-center gap-3 rounded-control px-2.5 text-left hover:bg-shade focus-visible:bg-brand-tint focus-visible:-outline-offset-2 group-has-[input:focus]:first:bg-brand-tint';

export function ChooseCustomerDialog({
  title,
  justSaved,
  otherThanId,
  onChosen,
}: Dialogs['chooseCustomer']): ReactNode {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const query = useMemo(
    (): CustomerQuery => ({...DEFAULT_QUERY, search, sort: 'lastActivity'}),
    [search],
  );
  const matches = useCustomerList(query).filter(({id}) => id !== otherThanId);
  const name = search.trim();
  const enterGuard = useEnterGuard();
  const isComplete = useIsListComplete(query);
  const waitForMatches = useWaitForMatches({
    isComplete,
    hasBest: matches.length > 0,
  });

  return (
    <Dialog
      title={title}
      subtitle={t('customers.choose')}
      onClose={closeDialog}>
      <DialogBody>
        <JustSavedNotice saved={justSaved} />
        <div onKeyDown={walkRows} {...enterGuard} className="group">
          <SearchBox
            data-first
            label={t('customers.search')}
            value={search}
            onSearch={setSearch}
            {...waitForMatches}
          />
          <div className="mt-2">
            {matches.slice(0, MOST_LISTED).map(({id}) => (
              <CustomerRow
                key={id}
                customerId={id}
                search={search}
                onClick={() => onChosen(id)}
              />
            ))}
            {!isComplete && <Loading />}
            {isComplete && matches.length > MOST_LISTED && (
              <p className="px-2.5 py-2 text-caption text-muted">
                {t('web.moreMatches', {count: matches.length - MOST_LISTED})}
              </p>
            )}
            {isComplete && !otherThanId && (
              <button
                type="button"
                data-opens-row
                onClick={() =>
                  openDialog({type: 'customer', name, onAdded: onChosen})
                }
                className={ROW}>
                <IconBadge icon={UserPlus} tone="brand" />
                <span className="truncate font-semibold text-brand">
                  {name ? t('web.addNamed', {name}) : t('customers.add')}
                </span>
              </button>
            )}
          </div>
        </div>
      </DialogBody>
    </Dialog>
  );
}

function CustomerRow({
  customerId,
  search,
  onClick,
}: {
  customerId: Id;
  search: string;
  onClick(): void;
}): ReactNode {
  const {t} = useTranslation();
  const standing = useStanding(customerId);
  if (!standing) return null;
  const {name, phone} = standing.customer;
  return (
    <button type="button" data-opens-row onClick={onClick} className={ROW}>
      <Avatar name={name} />
      <span className="min-w-0 flex-1">
        <span className="block truncate font-medium">{name}</span>
        <span className="block truncate text-caption text-muted">
          {describeMatch(standing, search, t) ?? phone}
        </span>
      </span>
      <span className="flex flex-col items-end gap-x-3 sm:flex-row-reverse sm:items-center">
        <Balance standing={standing} />
        <BalanceStatusPill standing={standing} />
      </span>
    </button>
  );
}
