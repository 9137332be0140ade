import type {LedgerRecords} from '@ustapad/core/domain/ledger/ledger';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Customer, Settings} from '@ustapad/core/domain/records/records';

/** A customer has at most one link. */
export interface LinkKey {
  ownerId: Id;
  customerId: Id;
}

export interface StoredLink extends LinkKey {
  /** Random. The token is made from this and the server's secret, so a database dump holds no link. */
  seed: string;
  tokenHash: string;
  expiresAt: Date;
  utcOffsetMinutes: number;
}

export interface Parties {
  settings: Settings;
  customer: Customer;
}

export type Entries = Pick<
  LedgerRecords,
  'jobs' | 'payments' | 'plans' | 'installments'
>;

export interface LinkRepository {
  find(key: LinkKey): Promise<StoredLink | undefined>;
  findByTokenHash(tokenHash: string): Promise<StoredLink | undefined>;
  /** A link that the customer already has keeps its seed and hash. Gives what is now stored. */
  addOrExtend(link: StoredLink): Promise<StoredLink>;
  remove(ownerId: Id, customerIds: Id[]): Promise<void>;
  /** Undefined if the customer is deleted, or either record has not arrived. */
  readParties(key: LinkKey): Promise<Parties | undefined>;
  /** Without the deleted ones. */
  readEntries(key: LinkKey): Promise<Entries>;
}
