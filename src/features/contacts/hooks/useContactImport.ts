import {addCustomers} from '@ustapad/core/data/actions/customers';
import {
  customersFromContacts,
  type DeviceContact,
} from '@ustapad/core/domain/contacts';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {useSnackbar} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';

interface ContactImport {
  /** Adds them as customers, says how many were added, and goes back. */
  start: (contacts: DeviceContact[]) => void;
  /** From 0 to 1 while it runs, and otherwise null. */
  progress: number | null;
}

export function useContactImport(): ContactImport {
  const {t} = useTranslation();
  const format = useFormat();
  const {book} = useAccount();
  const navigation = useAppNavigation();
  const snackbar = useSnackbar();
  const {run, isRunning} = useAction();
  const [progress, setProgress] = useState(0);

  function counted(key: 'added' | 'repeated', count: number): string {
    return t(`contacts.${key}`, {count, number: format.count(count)});
  }

  async function importAll(contacts: DeviceContact[]): Promise<void> {
    const customers = customersFromContacts(
      contacts,
      book.state.getState().customers,
    );
    setProgress(0);
    await addCustomers(book, customers, (done, total) =>
      setProgress(done / total),
    );

    const added = counted('added', customers.length);
    const repeats = contacts.length - customers.length;
    snackbar.show(
      repeats > 0 ? `${added}. ${counted('repeated', repeats)}` : added,
    );
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    start: contacts => void run(() => importAll(contacts)),
    progress: isRunning ? progress : null,
  };
}
