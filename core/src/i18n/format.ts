import type {Settings} from '../domain/records/records';
import {type DateFormatter, dateFormatter} from './formatDates';
import {type NumberFormatter, numberFormatter} from './formatNumbers';

export type Formatter = NumberFormatter & DateFormatter;
export type FormatSettings = Pick<
  Settings,
  'language' | 'country' | 'currency'
>;

const formatters = new Map<string, Formatter>();

/** The same settings give the same object, so it is safe to memoise on. */
export function formatterFor({
  language,
  country,
  currency,
}: FormatSettings): Formatter {
  const key = `${language} ${country} ${currency}`;
  const formatter = formatters.get(key) ?? {
    ...numberFormatter(language, country, currency),
    ...dateFormatter(language, country),
  };
  formatters.set(key, formatter);
  return formatter;
}
