import type {Refusal} from '@ustapad/core/contract/sync';
import {isStorableText} from '@ustapad/core/domain/records/fields';
import {
  COLLECTIONS,
  RECORD_SCHEMAS,
  type Change,
} from '@ustapad/core/domain/records/records';
import * as v from 'valibot';

export interface Screened {
  valid: Change[];
  refused: Refusal[];
}

const envelopeSchema = v.object({
  collection: v.picklist(COLLECTIONS),
  record: v.unknown(),
});
const namedSchema = v.object({record: v.object({id: v.string()})});

function idOf(input: unknown): string {
  return v.is(namedSchema, input) ? input.record.id : '';
}

function screenChange(input: unknown): Change | Refusal {
  if (!v.is(envelopeSchema, input)) {
    return {id: idOf(input), code: 'invalid_record'};
  }
  const {collection, record} = input;
  const schema = RECORD_SCHEMAS[collection];
  const result = v.safeParse(schema, record, {abortEarly: true});
  if (result.success) return {collection, record: result.output} as Change;

  const isText = result.issues[0].requirement === isStorableText;
  return {id: idOf(input), code: isText ? 'invalid_text' : 'invalid_record'};
}

/** Checks each change by itself, so that a bad one blocks no other. */
export function screenChanges(inputs: unknown[]): Screened {
  const results = inputs.map(screenChange);
  return {
    valid: results.filter(result => 'record' in result),
    refused: results.filter(result => 'code' in result),
  };
}
