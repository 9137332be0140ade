import {usePreventRemove} from '@react-navigation/native';
import {addCustomers} from '@ustapad/core/data/actions/customers/customers';
import {
  customersFromContacts,
  type DeviceContact,
} from '@ustapad/core/domain/customers/contacts';
import type {Customer} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useSnackbar} from '@/providers/SnackbarProvider';
import {useAppNavigation} from '@navigation/useAppNavigation';

export interface ContactImport {
  /** Not updated during an import, or every saved batch would compare all the contacts again. */
  customers: readonly Customer[];
  /** Adds them as customers, says how many were added, and goes back. */
  start: (contacts: DeviceContact[]) => Promise<void>;
  /** From 0 to 1 while it runs, and otherwise null. */
  progress: number | null;
}

export function useContactImport(): ContactImport {
  const {t} = useTranslation();
  const {db} = useAccount();
  const navigation = useAppNavigation();
  const snackbar = useSnackbar();
  const {run, isRunning} = useAction();
  const [progress, setProgress] = useState(0);
  const [isDone, setIsDone] = useState(false);
  const [held, setHeld] = useState<readonly Customer[]>([]);
  const customers = useBook(state => (isRunning ? held : state.customers));
  const country = useBook(state => state.settings.country);

  // A second import, begun while this one runs, could add the same people.
  usePreventRemove(isRunning, () => snackbar.show(t('contacts.adding')));
  useEffect(() => {
    if (isDone && navigation.isFocused()) navigation.goBack();
  }, [isDone, navigation]);

  async function importAll(contacts: DeviceContact[]): Promise<void> {
    setHeld(customers);
    setProgress(0);
    const newcomers = customersFromContacts(contacts, customers, country);
    await addCustomers(db, newcomers, (done, total) =>
      setProgress(done / total),
    );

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
    start: async contacts => setIsDone(await run(() => importAll(contacts))),
    progress: isRunning ? progress : null,
  };
}
