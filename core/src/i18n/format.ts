import type {Language} from '../domain/records/records';
import {type DateFormatter, dateFormatter} from './formatDates';
import {type NumberFormatter, numberFormatter} from './formatNumbers';

export type Formatter = NumberFormatter & DateFormatter;

const formatters = new Map<string, Formatter>();

/** The same arguments give the same object, so it is safe to memoise on. */
export function formatterFor(language: Language, currency: string): Formatter {
  const key = `${language} ${currency}`;
  const formatter = formatters.get(key) ?? {
    ...numberFormatter(language, currency),
    ...dateFormatter(language),
  };
  formatters.set(key, formatter);
  return formatter;
}
