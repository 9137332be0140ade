import type {MonthReport} from '@ustapad/core/domain/reports/reports';

export interface MonthChoice {
  months: MonthReport[];
  /** An index into `months`. */
  selected: number;
  onSelect: (index: number) => void;
}
