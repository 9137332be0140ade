import {useSyncState} from '@ustapad/core/hooks/sync/useSyncState';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import {flushSync} from 'react-dom';
import {useTranslation} from 'react-i18next';
import {useMatch, useNavigate} from 'react-router';

import {useShortcut} from '@/hooks/useShortcut';
import {
  addCustomer,
  addEntryFor,
  addEntryForAnyone,
} from '@/store/dialog.store';
import {Kbd} from '@components/ui/Kbd';

/** The shortcuts that work on every page. On a customer's page, entries are for that customer. */
export function QuickEntry(): ReactNode {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const isOnList = useMatch('/customers') !== null;
  const customerId = useMatch('/customers/:id')?.params.id ?? '';
  const isOnCustomer = useBook(book => book.standings.has(customerId));
  const isDownloading = useSyncState(state => state.firstDownload !== null);

  function search(): void {
    if (!isOnList) flushSync(() => void navigate('/customers'));
    const box = document.querySelector<HTMLInputElement>('[type=search]');
    box?.focus();
    box?.select();
  }

  function addEntry(type: 'job' | 'payment'): void {
    if (isOnCustomer) addEntryFor(type, customerId);
    else addEntryForAnyone(type, t(`${type}s.add`));
  }

  if (isDownloading) return null;
  return (
    <div
      role="group"
      aria-label={t('web.quickEntry')}
      className="mt-4 border-t pt-4 max-lg:hidden">
      <p className="px-3 pb-1 text-caption font-semibold text-muted">
        {t('web.quickEntry')}
      </p>
      <Shortcut keyCap="/" label={t('common.search')} run={search} />
      <Shortcut
        keyCap="N"
        label={t('web.new.customer')}
        run={() => addCustomer()}
      />
      <Shortcut
        keyCap="J"
        label={t('web.new.job')}
        run={() => addEntry('job')}
      />
      <Shortcut
        keyCap="P"
        label={t('web.new.payment')}
        run={() => addEntry('payment')}
      />
    </div>
  );
}

function Shortcut({
  keyCap,
  label,
  run,
}: {
  keyCap: string;
  label: string;
  run(): void;
}): ReactNode {
  useShortcut(keyCap.toLowerCase(), run);
  return (
    <button
      type="button"
      aria-keyshortcuts={keyCap}
      onClick={run}
      className="flex min-h-chip w-full items-center justify-between rounded-control px-3 text-muted hover:bg-shade hover:text-ink focus-visible:-outline-offset-2">
      {label}
      <Kbd>{keyCap}</Kbd>
    </button>
  );
}
