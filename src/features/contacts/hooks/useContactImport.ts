import {usePreventRemove} from '@react-navigation/native';
import {addCustomers} from '@ustapad/core/data/actions/customers/customers';
import {
  customersFromContacts,
  type DeviceContact,
} from '@ustapad/core/domain/customers/contacts';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Customer} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useSnackbar} from '@/providers/SnackbarProvider';

export interface ContactImport {
  /** Not updated during an import, or every saved batch would compare all the contacts again. */
  customers: readonly Customer[];
  /** Adds them as customers and says how many were added. */
  start: (contacts: DeviceContact[]) => Promise<boolean>;
  /** From 0 to 1 while it runs, and otherwise null. */
  progress: number | null;
  /** Empty until the import has ended. */
  addedIds: Id[];
}

export function useContactImport(): ContactImport {
  const {t} = useTranslation();
  const {db} = useAccount();
  const snackbar = useSnackbar();
  const {run, isRunning} = useAction();
  const [progress, setProgress] = useState(0);
  const [addedIds, setAddedIds] = useState<Id[]>([]);
  const [held, setHeld] = useState<readonly Customer[]>([]);
  const customers = useBook(state => (isRunning ? held : state.customers));
  const country = useBook(state => state.settings.country);

  // A second import, begun while this one runs, could add the same people.
  usePreventRemove(isRunning, () => snackbar.show(t('contacts.adding')));

  async function importAll(contacts: DeviceContact[]): Promise<void> {
    setHeld(customers);
    setProgress(0);
    const newcomers = customersFromContacts(contacts, customers, country);
    const ids = await addCustomers(db, newcomers, (done, total) =>
      setProgress(done / total),
    );
    setAddedIds(ids);

    const added = t('contacts.added', {count: newcomers.length});
    const repeats = contacts.length - newcomers.length;
    snackbar.show(
      repeats > 0
        ? `${added}. ${t('contacts.repeated', {count: repeats})}`
        : added,
    );
  }

  return {
    customers,
    start: contacts => run(() => importAll(contacts)),
    addedIds,
    progress: isRunning ? progress : null,
  };
}
