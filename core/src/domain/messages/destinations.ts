import {formatInternational, whatsAppNumber} from '../phones/phone';
import {CHANNELS, type Channel, type Customer} from '../records/records';

/** Where a message goes. */
export interface Destination {
  channel: Channel;
  /** An email address, or digits that start with the country code. */
  to: string;
}

/** One for each channel that can reach the customer. */
export function destinationsOf(
  {phone, email}: Customer,
  country: string,
): Destination[] {
  const number = whatsAppNumber(phone, country);
  return CHANNELS.flatMap(channel => {
    const to = channel === 'email' ? email?.trim() : number;
    return to ? {channel, to} : [];
  });
}

/** That channel's destination or, if it cannot reach the customer, the first that can. */
export function pickDestination(
  destinations: readonly Destination[],
  preferred: Channel | null,
): Destination | undefined {
  return (
    destinations.find(({channel}) => channel === preferred) ?? destinations[0]
  );
}

/** With its country code, so that a number read for the wrong country is noticed. */
export function describeDestination({channel, to}: Destination): string {
  return channel === 'email' ? to : formatInternational(to);
}
