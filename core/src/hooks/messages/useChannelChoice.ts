import {useMemo, useState} from 'react';

import {
  destinationsOf,
  pickDestination,
  type Destination,
} from '../../domain/messages/destinations';
import type {Channel, Customer} from '../../domain/records/records';
import {useBook} from '../useBook';

export interface ChannelChoice {
  /** Those that can reach the customer. */
  channels: Channel[];
  destination: Destination;
  choose: (channel: Channel) => void;
}

/** Null when nothing can reach the customer. The choice carries over to the next customer. */
export function useChannelChoice(
  customer: Customer | undefined,
  usual: Channel | null = customer?.lastChannel ?? null,
): ChannelChoice | null {
  const country = useBook(book => book.settings.country);
  const [chosen, choose] = useState<Channel>();
  const destinations = useMemo(
    () => (customer ? destinationsOf(customer, country) : []),
    [customer, country],
  );
  const destination = pickDestination(destinations, chosen ?? usual);
  if (!destination) return null;
  return {
    channels: destinations.map(({channel}) => channel),
    destination,
    choose,
  };
}
