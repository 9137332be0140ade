import {wasAdded} from '@ustapad/core/data/actions/customers/customers';
import {
  markContacts,
  type DeviceContact,
  type MarkedContact,
} from '@ustapad/core/domain/customers/contacts';
import {sortByName} from '@ustapad/core/domain/customers/customerList';
import {createMatcher} from '@ustapad/core/domain/customers/matching';
import type {Customer} from '@ustapad/core/domain/records/records';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useSelection} from '@ustapad/core/hooks/useSelection';
import {useAccount, useLanguage} from '@ustapad/core/hooks/useSession';
import {useMemo, useState} from 'react';

export interface ContactChoice {
  search: string;
  setSearch: (text: string) => void;
  /** Those that match the search, by name. */
  shown: MarkedContact[];
  /** Those of `shown` that are not on file. */
  choosable: MarkedContact[];
  /** Kept from one search to the next. */
  chosen: MarkedContact[];
  isChosen: (contact: MarkedContact) => boolean;
  setChosen: (contacts: MarkedContact[], isChosen: boolean) => void;
}

export function useContactChoice(
  addressBook: DeviceContact[],
  customers: readonly Customer[],
): ContactChoice {
  const {db} = useAccount();
  const language = useLanguage();
  const country = useBook(book => book.settings.country);
  const [search, setSearch] = useState('');
  const selection = useSelection();

  const byName = useMemo(
    () => sortByName(addressBook, language),
    [addressBook, language],
  );
  const all = useMemo(
    () =>
      markContacts(byName, customers, country, contact =>
        wasAdded(db.state.getState().records, contact, country),
      ),
    [byName, customers, country, db],
  );
  const shown = useMemo(() => {
    const matches = createMatcher(search);
    return all.filter(contact => matches(contact.searchText));
  }, [all, search]);

  function isChosen({sourceId, onFile}: MarkedContact): boolean {
    return !onFile && selection.has(sourceId);
  }

  function setChosen(contacts: MarkedContact[], areChosen: boolean): void {
    const ids = contacts.map(contact => contact.sourceId);
    selection.set(ids, areChosen);
  }

  return {
    search,
    setSearch,
    shown,
    choosable: shown.filter(contact => !contact.onFile),
    chosen: all.filter(isChosen),
    isChosen,
    setChosen,
  };
}
