import type {IconName} from './Icon';

/** One of the values that tabs, chips or an option sheet choose between. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown on a chip. */
  icon?: IconName;
  /** Shown in an option sheet. */
  description?: string;
}
