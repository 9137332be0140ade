import * as v from 'valibot';

import {emailField} from '../../../contract/auth';
import {mainPhone} from '../../../domain/phones/splitPhones';
import {LIMITS} from '../../../domain/records/limits';
import {cutText} from '../../../domain/values/text';
import {splitList, unguardText} from '../cellText';
import {filledCells, type ColumnRole, type Columns} from '../layout/layout';
import {isFilled, type Cell, type Row} from '../sheet';
import type {ListedCustomer, Problem, Schedule} from './outcome';

export type Details = Omit<ListedCustomer, 'row' | 'balance' | keyof Schedule>;

/** Excel shortens a long number to 9.05012E+11, and saves it so. */
const SHORTENED_NUMBER = /^\d([.,]\d+)?e\+?\d+$/i;
const LABELLED_MOBILE = /(?:mobile|cell|cep|gsm)\W*?([+(\d][\d ().-]{7,}\d)/i;
const ANY_PHONE = /([+(\d][\d ().-]{7,}\d)/;
/** A customer has no field for these, so the notes keep them under their titles. */
const KEPT_IN_NOTES = ['status', 'extra'] as const;

/** `alsoNoted` are further columns for the notes, whose cells found no use in this row. */
export function readDetails(
  row: Row,
  header: Row,
  columns: Columns,
  country: string,
  alsoNoted: readonly number[],
): Details {
  const texts = (role: ColumnRole): string[] =>
    columns[role].length === 0
      ? []
      : filledCells(row, columns[role]).map(textOf);

  const [name = '', ...otherNames] = new Set(
    [
      [...texts('name'), ...texts('surname')].join(' ').trim(),
      ...texts('company'),
      texts('contact').join(' '),
    ].filter(Boolean),
  );
  const phones = [...texts('mobile'), ...texts('phone')];
  const phone = choosePhone(phones, country);
  const email = firstEmail(texts('email'));
  const noted = [
    ...columns.email.filter(column => textOf(row[column] ?? '') !== email),
    ...KEPT_IN_NOTES.flatMap(role => columns[role]),
    ...alsoNoted,
  ];
  const notes = [
    ...otherNames,
    ...phones.filter(other => other !== phone),
    ...texts('notes'),
    ...noted.flatMap(column => titledNote(header[column], row[column])),
  ];
  return {
    name: name.replace(/\s+/g, ' '),
    phone,
    email,
    address: joinAddress(texts('address')),
    notes: notes.join('\n') || null,
    group: texts('group').join(' / ') || null,
    tags: texts('tags').flatMap(tagsIn),
  };
}

/** The first mobile, or else the first. A cell too long for the phone field gives one of its numbers. */
function choosePhone(
  phones: readonly string[],
  country: string,
): string | null {
  const mobile =
    phones.length > 1
      ? phones.find(
          text => mainPhone(text.slice(0, LIMITS.phone), country)?.isMobile,
        )
      : null;
  const phone = mobile ?? phones[0] ?? null;
  if (!phone || phone.length <= LIMITS.phone) return phone;
  return (LABELLED_MOBILE.exec(phone) ?? ANY_PHONE.exec(phone))?.[1] ?? phone;
}

function firstEmail(texts: readonly string[]): string | null {
  const words = texts.flatMap(text => text.split(/[\s,;:<>]+/));
  return words.find(word => v.is(emailField, word)) ?? null;
}

/** Some programs give the whole address, and its parts beside it. */
function joinAddress(parts: readonly string[]): string | null {
  const whole = parts.find(
    part =>
      /[\n,]/.test(part) &&
      parts.filter(other => part.includes(other)).length > 2,
  );
  return (
    parts.filter(part => part === whole || !whole?.includes(part)).join(', ') ||
    null
  );
}

/** Google parts labels with `:::`, and stars those of its own, such as `* myContacts`. */
function tagsIn(text: string): string[] {
  return text
    .split(' ::: ')
    .filter(label => !/^\* (my ?contacts|starred)$/i.test(label))
    .flatMap(splitList);
}

function titledNote(title: Cell | undefined, cell: Cell | undefined): string[] {
  if (!isFilled(cell)) return [];
  return [isFilled(title) ? `${textOf(title)}: ${textOf(cell)}` : textOf(cell)];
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
