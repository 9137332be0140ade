import {phoneKey} from '../phones/phoneKey';
import {LIMITS} from '../records/limits';
import type {Customer} from '../records/records';
import {cutText} from '../values/text';
import {nameKey} from './knownPeople';

/** The twin's details fill the gaps, and those that differ go into the notes. The later appointment stays. */
export function joinDetails(
  kept: Customer,
  twin: Customer,
  country: string,
): Customer {
  function differing(
    field: 'name' | 'phone' | 'email' | 'address',
  ): string | null {
    const keyOf = (text: string): string =>
      (field === 'phone' && phoneKey(text, country)) || nameKey(text);
    const [own, other] = [kept[field], twin[field]];
    return own && other && keyOf(own) !== keyOf(other) ? other : null;
  }

  const notes = new Set([
    kept.notes,
    ...(['name', 'phone', 'email', 'address'] as const).map(differing),
    twin.notes,
  ]);
  const booked =
    (twin.nextAppointmentAt ?? '') > (kept.nextAppointmentAt ?? '')
      ? twin
      : kept;
  return {
    ...kept,
    phone: kept.phone || twin.phone,
    email: kept.email || twin.email,
    address: kept.address || twin.address,
    notes: cutText([...notes].filter(Boolean).join('\n'), LIMITS.notes) || null,
    groupId: kept.groupId ?? twin.groupId,
    tagIds: [...new Set([...kept.tagIds, ...twin.tagIds])].slice(
      0,
      LIMITS.tagsPerCustomer,
    ),
    nextAppointmentAt: booked.nextAppointmentAt,
    appointmentPurpose: booked.appointmentPurpose,
    appointmentNo: booked.appointmentNo,
    stopOrder: kept.stopOrder ?? twin.stopOrder,
    contactSourceId: kept.contactSourceId ?? twin.contactSourceId,
  };
}
