import {
  markContacts,
  type DeviceContact,
  type MarkedContact,
} from '@ustapad/core/domain/contacts';
import {sortByName} from '@ustapad/core/domain/customerList';
import {createMatcher} from '@ustapad/core/domain/search';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useLanguage} from '@ustapad/core/hooks/useSession';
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

export function useContactChoice(addressBook: DeviceContact[]): ContactChoice {
  const language = useLanguage();
  const customers = useBook(book => book.customers);
  const [search, setSearch] = useState('');
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string>>(new Set());

  const byName = useMemo(
    () => sortByName(addressBook, language),
    [addressBook, language],
  );
  const all = useMemo(
    () => markContacts(byName, customers),
    [byName, customers],
  );
  const shown = useMemo(() => {
    const matches = createMatcher(search);
    return all.filter(contact => matches(contact.searchText));
  }, [all, search]);

  function isChosen({sourceId, onFile}: MarkedContact): boolean {
    return !onFile && chosenIds.has(sourceId);
  }

  function setChosen(contacts: MarkedContact[], areChosen: boolean): void {
    setChosenIds(before => {
      const ids = new Set(before);
      for (const {sourceId} of contacts) {
        if (areChosen) ids.add(sourceId);
        else ids.delete(sourceId);
      }
      return ids;
    });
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
