import {useEffect} from 'react';

import type {LocalDatabase} from '../../data/db/LocalDatabase';
import {useAccount} from '../../hooks/useSession';
import type {WhoPaidForm, WhoPaidValues} from './useWhoPaidForm';

// By database, so that the next account to sign in never sees them.
const leftUnsaved = new WeakMap<LocalDatabase, WhoPaidValues>();

/** Ticks wait for a user who leaves to look something up. Reset the form once they are saved. */
export function useKeptTicks({form}: WhoPaidForm): void {
  const {db} = useAccount();
  useEffect(() => {
    const left = leftUnsaved.get(db);
    if (left && left.ticks.length > 0)
      form.reset(left, {keepDefaultValues: true});
    return form.subscribe({
      formState: {values: true},
      callback: ({values}) => leftUnsaved.set(db, values),
    });
  }, [db, form]);
}
