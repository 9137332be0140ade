import * as v from 'valibot';

import {idField, type Instant} from '../domain/records/fields';
import type {Change} from '../domain/records/records';

export const MAX_PUSH_CHANGES = 2000;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const MAX_WAIT_SECONDS = 25;

/** Each change is checked by itself, so that a bad one blocks no other. */
export const pushRequestSchema = v.object({
  changes: v.pipe(v.array(v.unknown()), v.maxLength(MAX_PUSH_CHANGES)),
});

const wholeNumber = v.pipe(
  v.string(),
  v.regex(/^\d{1,15}$/),
  v.transform(Number),
);

export const pullQuerySchema = v.object({
  since: v.optional(wholeNumber, '0'),
  wait: v.optional(v.pipe(wholeNumber, v.toMaxValue(MAX_WAIT_SECONDS)), '0'),
});

export interface ServerStamp {
  serverTime: Instant;
  /** Changes when the database has been restored from a backup. */
  epoch: string;
}

export interface PullReply extends ServerStamp {
  changes: Change[];
  cursor: number;
  more: boolean;
  /** Where the next page is likely to end, if yet another follows it. */
  nextCursor?: number;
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
