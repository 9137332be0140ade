import type {Ledger} from '@ustapad/core/domain/ledger/ledger';

/** All that the table of customers draws from. It needs none of their entries. */
export type CustomerRow = Pick<
  Ledger,
  | 'customer'
  | 'balance'
  | 'overdue'
  | 'overdueSince'
  | 'owedSince'
  | 'visits'
  | 'lastActivityAt'
  | 'lastRemindedAt'
>;
