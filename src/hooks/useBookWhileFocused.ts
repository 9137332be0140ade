import {useIsFocused} from '@react-navigation/native';
import type {Book} from '@ustapad/core/domain/ledger/book';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useRef} from 'react';

/**
 * For a tab that reads the whole book. Tabs stay mounted out of sight, and
 * would otherwise add their work to every save made on another screen.
 */
export function useBookWhileFocused(): Book {
  const isFocused = useIsFocused();
  const shown = useRef<Book>(null);
  return useBook(book => {
    if (isFocused || !shown.current) shown.current = book;
    return shown.current;
  });
}
