import type {Day} from '../../domain/records/fields';
import type {PaymentMethod} from '../../domain/records/records';

/** What a new job or payment takes over from the one entered just before it. */
export interface KeptValues {
  date: Day;
  /** An unpaid job has none. */
  method?: PaymentMethod;
}
