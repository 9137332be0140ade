import type {Id} from '../domain/records/fields';
import type {Change} from '../domain/records/records';
import {recordName, type Nameable} from '../i18n/recordName';
import {useFormat} from './useFormat';
import {useAccount} from './useSession';

/** What a snackbar or a toast says. */
export interface ResultText {
  /** What happened, such as "Payment saved". */
  message: string;
  /** What it happened to, such as "₺500.00 · Ayşe Çelik". */
  about?: string;
}

/** Adds to a message the record that it is about, as the book holds it at the time of the call. */
export function useResultText(): (
  message: string,
  collection: Nameable,
  id: Id,
) => ResultText {
  const {db} = useAccount();
  const format = useFormat();
  return (message, collection, id) => {
    const {records} = db.state.getState();
    const record = records[collection].get(id);
    if (!record) return {message};
    const change = {collection, record} as Change<Nameable>;
    return {message, about: recordName(change, records, format)};
  };
}
