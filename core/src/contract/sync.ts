import * as v from 'valibot';

import {idField, type Instant} from '../domain/records/fields';
import {COLLECTIONS, type Change} from '../domain/records/records';
import {FIRST_COLLECTIONS} from '../domain/records/upgrade';

export const MAX_PUSH_CHANGES = 2000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const MAX_WAIT_SECONDS = 25;

/** A pull leaves out the records that its own sender pushed, if they were stored as they came. */
const sender = v.optional(idField);

/** Each change is checked by itself, so that a bad one blocks no other. */
export const pushRequestSchema = v.object({
  changes: v.pipe(v.array(v.unknown()), v.maxLength(MAX_PUSH_CHANGES)),
  sender,
});

const wholeNumber = v.pipe(
  v.string(),
  v.regex(/^\d{1,15}$/),
  v.transform(Number),
);

/** Unknown names are passed over, since a device may be newer than its server. */
const collectionNames = v.pipe(
  v.string(),
  v.transform(text => text.split(',')),
  v.transform(names => COLLECTIONS.filter(name => names.includes(name))),
);

export const pullQuerySchema = v.object({
  sender,
  since: v.optional(wholeNumber, '0'),
  wait: v.optional(v.pipe(wholeNumber, v.toMaxValue(MAX_WAIT_SECONDS)), '0'),
  collections: v.optional(collectionNames, FIRST_COLLECTIONS.join()),
});

export type PullQuery = v.InferOutput<typeof pullQuerySchema>;

export interface ServerStamp {
  serverTime: Instant;
  /** Changes when the database has been restored from a backup. */
  epoch: string;
}

export interface PullReply extends ServerStamp {
  changes: Change[];
  cursor: number;
  more: boolean;
}

export type RefusalCode = 'invalid_record' | 'invalid_text' | 'record_limit';

export interface Refusal {
  id: string;
  code: RefusalCode;
}

export interface PushReply extends ServerStamp {
  refused: Refusal[];
}

export const receiptRequestSchema = v.object({paymentId: idField});

export interface ReceiptReply {
  receiptNo: number;
}

export interface MediaReply {
  key: string;
}
