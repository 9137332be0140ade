import {useState} from 'react';

import {orderStops} from '../../data/actions/visits/arrangeVisits';
import type {Id} from '../../domain/records/fields';
import type {Customer} from '../../domain/records/records';
import {customersInOrder, type Stop} from '../../domain/visits/dayList';
import {useAccount} from '../useSession';

export interface StopOrder {
  customers: Customer[];
  pickedId: Id | null;
  /** The first choice picks a customer up. The second puts them in the chosen one's place. */
  choose(customerId: Id): Promise<void>;
}

export function useStopOrder(stops: readonly Stop[]): StopOrder {
  const {db} = useAccount();
  const [pickedId, setPickedId] = useState<Id | null>(null);
  const customers = customersInOrder(stops);

  async function choose(customerId: Id): Promise<void> {
    setPickedId(pickedId === null ? customerId : null);
    if (pickedId === null || pickedId === customerId) return;
    const ids = customers.map(({id}) => id);
    const ordered = ids.filter(id => id !== pickedId);
    ordered.splice(ids.indexOf(customerId), 0, pickedId);
    await orderStops(db, ordered);
  }

  return {customers, pickedId, choose};
}
