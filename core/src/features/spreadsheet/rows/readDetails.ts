import {LIMITS} from '../../../domain/records/limits';
import {cutText} from '../../../domain/values/text';
import {splitList, unguardText} from '../cellText';
import {filledCells, type ColumnRole, type Columns} from '../layout/layout';
import type {Cell, Row} from '../sheet';
import type {ListedCustomer, Problem} from './outcome';

export type Details = Omit<ListedCustomer, 'row' | 'balance'>;

/** Excel shortens a long number to 9.05012E+11, and saves it so. */
const SHORTENED_NUMBER = /^\d([.,]\d+)?e\+?\d+$/i;

export function readDetails(row: Row, columns: Columns): Details {
  const texts = (role: ColumnRole): string[] =>
    filledCells(row, columns[role]).map(textOf);

  const person = [...texts('name'), ...texts('surname')].join(' ').trim();
  const [name = '', ...otherNames] = [person, ...texts('company')].filter(
    Boolean,
  );
  const [phone = null, ...otherPhones] = texts('phone');
  return {
    name: name.replace(/\s+/g, ' '),
    phone,
    address: texts('address').join(', ') || null,
    notes:
      [...otherNames, ...otherPhones, ...texts('notes')].join('\n') || null,
    group: texts('group').join(' / ') || null,
    tags: texts('tags').flatMap(splitList),
  };
}

export function problemWith(details: Details): Problem | null {
  const {name, phone, address, notes, group, tags} = details;
  if (name === '') return {reason: 'noName'};
  if (phone && SHORTENED_NUMBER.test(phone))
    return {reason: 'damagedPhone', value: phone};
  if (tags.length > LIMITS.tagsPerCustomer)
    return {reason: 'tooLong', value: tags.join(', ')};

  const limits = [
    [name, LIMITS.customerName],
    [phone, LIMITS.phone],
    [address, LIMITS.address],
    [notes, LIMITS.notes],
    [group, LIMITS.groupName],
    ...tags.map(tag => [tag, LIMITS.tagName] as const),
  ] as const;
  const [tooLong] =
    limits.find(([text, limit]) => text && text.length > limit) ?? [];
  return tooLong ? {reason: 'tooLong', value: tooLong} : null;
}

function textOf(cell: Cell): string {
  return cutText(unguardText(String(cell)), Infinity);
}
