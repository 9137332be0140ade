import type {IconName} from './Icon';

/** One of the values that tabs, chips or an option sheet choose between. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown on a chip. */
  icon?: IconName;
  /** Shown in an option sheet. */
  description?: string;
  /** Never shown. A search finds the option by these as well as by its label. */
  keywords?: string;
}
