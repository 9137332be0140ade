import {isDeepStrictEqual} from 'node:util';

import type {Refusal} from '@ustapad/core/contract/sync';
import {isStorableText} from '@ustapad/core/domain/records/fields';
import {
  COLLECTIONS,
  COLLECTION_TABLE,
  type Change,
  type Collection,
} from '@ustapad/core/domain/records/records';
import * as v from 'valibot';

export interface PushedChange {
  /** With a default for each optional field that was not sent. */
  change: Change;
  /** The fields that keep their stored value, since the sender may not know them. */
  leftOut: string[];
  /** The schema filled in or changed a value. */
  isCorrected: boolean;
}

export interface Screened {
  valid: PushedChange[];
  refused: Refusal[];
}

/** The API promises that leaving one of these out sets it to its default. Add no more. */
const RESET_WHEN_LEFT_OUT: Partial<Record<Collection, string[]>> = {
  settings: [
    'businessName',
    'businessPhone',
    'businessAddress',
    'iban',
    'country',
    'paymentTermDays',
  ],
  jobs: ['kind'],
  payments: ['kind', 'jobId'],
  activities: ['amountBefore', 'amountAfter'],
};

const envelopeSchema = v.object({
  collection: v.picklist(COLLECTIONS),
  record: v.unknown(),
});
const namedSchema = v.object({record: v.object({id: v.string()})});

function idOf(input: unknown): string {
  return v.is(namedSchema, input) ? input.record.id : '';
}

function leftOutOf({collection, record}: Change, sent: object): string[] {
  return Object.keys(record).filter(
    field =>
      !(field in sent) && !RESET_WHEN_LEFT_OUT[collection]?.includes(field),
  );
}

export function differsFrom({record}: Change, sent: object): boolean {
  return Object.entries(record).some(
    ([field, value]) => !isDeepStrictEqual(value, Reflect.get(sent, field)),
  );
}

function screenChange(input: unknown): PushedChange | Refusal {
  if (!v.is(envelopeSchema, input)) {
    return {id: idOf(input), code: 'invalid_record'};
  }
  const {collection, record} = input;
  const schema = COLLECTION_TABLE[collection].schema;
  const result = v.safeParse(schema, record, {abortEarly: true});
  if (result.success) {
    const change = {collection, record: result.output} as Change;
    return {
      change,
      leftOut: leftOutOf(change, record as object),
      isCorrected: differsFrom(change, record as object),
    };
  }

  const isText = result.issues[0].requirement === isStorableText;
  return {id: idOf(input), code: isText ? 'invalid_text' : 'invalid_record'};
}

/** Checks each change by itself, so that a bad one blocks no other. */
export function screenChanges(inputs: unknown[]): Screened {
  const results = inputs.map(screenChange);
  return {
    valid: results.filter(result => 'change' in result),
    refused: results.filter(result => 'code' in result),
  };
}
