import * as v from 'valibot';

import {integerField, type Instant} from '../domain/records/fields';

/** A link ends this many days after it was last sent or copied. */
export const LINK_LIFE_DAYS = 90;

export const linkRequestSchema = v.object({
  // The owner's clock decides on which day a debt becomes overdue.
  utcOffsetMinutes: integerField(-12 * 60, 14 * 60),
});
export type LinkRequest = v.InferOutput<typeof linkRequestSchema>;

export interface LinkStatusReply {
  /** Null if the customer has no link that works. */
  expiresAt: Instant | null;
}

export interface LinkReply {
  /** The page's address, after the server's own. */
  path: string;
  expiresAt: Instant;
}
