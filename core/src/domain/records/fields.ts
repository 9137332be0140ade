import * as v from 'valibot';

import {LIMITS} from './limits';

/** A lower-case UUID. */
export type Id = string;
/** A calendar day, `YYYY-MM-DD`: the same day in every time zone. */
export type Day = string;
/** ISO 8601 in UTC with milliseconds, so that text order is time order. */
export type Instant = string;
/** A whole number of minor units: 125050 is 1,250.50. */
export type Money = number;

const DAY = /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const HALF_AN_EMOJI =
  /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/;

export function isDay(text: string): boolean {
  if (!DAY.test(text)) return false;
  const dayOfMonth = Number(text.slice(8));
  return dayOfMonth <= 28 || new Date(text).getUTCDate() === dayOfMonth;
}

export function isInstant(text: string): boolean {
  return isDay(text.slice(0, 10)) && TIME.test(text.slice(10));
}

/** Stamps run a year past other times, so that a record stamped with the last of those can still be edited. */
function isStamp(text: string): boolean {
  return isInstant(text.replace(/^3000/, '2999'));
}

/** A field's name, alone or before a member of a set or the time of a deletion. */
function isStampKey(key: string): boolean {
  const deletedAt = /^(?:un)?deleted\/(.*)$/.exec(key)?.[1];
  return deletedAt === undefined
    ? /^\w{1,40}(\/[\w-]{1,64})?$/.test(key)
    : isInstant(deletedAt);
}

/** PostgreSQL can hold neither NUL nor half of a surrogate pair. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !HALF_AN_EMOJI.test(text);
}

export const idField = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const dayField = v.pipe(v.string(), v.check(isDay));
export const instantField = v.pipe(v.string(), v.check(isInstant));
export const stampField = v.pipe(v.string(), v.check(isStamp));
export const stampsField = v.pipe(
  v.record(v.pipe(v.string(), v.check(isStampKey)), stampField),
  v.maxEntries(LIMITS.stampsPerRecord),
);
/** Safe as a file name and as a part of an address. */
export const photoKeyField = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export function textField(min: number, max: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.minLength(min),
    v.maxLength(max),
    v.check(isStorableText),
  );
}

export function integerField(
  min: number,
  max: number,
): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export function moneyField(min: Money): v.GenericSchema<Money> {
  return integerField(min, LIMITS.amount);
}
