import {sortByName} from '../domain/customers/customerList';
import type {Language} from '../domain/records/records';
// Hermes has no Intl.DisplayNames, so these are Node's names for each country with a dialling code.
import countryNames from './countryNames.json';

export interface Country {
  /** ISO 3166, such as "TR". */
  code: string;
  name: string;
  /** Every name that a search should find it by. */
  keywords: string;
}

const EVERYDAY_NAMES: Record<string, string> = {
  AE: 'UAE BAE',
  CZ: 'Czech Republic Çek Cumhuriyeti',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland İngiltere',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America ABD',
};

export function listCountries(language: Language): Country[] {
  const countries = Object.entries(countryNames).map(([code, names]) => ({
    code,
    name: names[language],
    keywords: [names.en, names.tr, EVERYDAY_NAMES[code]].join(' '),
  }));
  return sortByName(countries, language);
}

/** An unknown code is returned as it is. */
export function countryName(code: string, language: Language): string {
  const names: Record<string, Record<Language, string>> = countryNames;
  return names[code]?.[language] ?? code;
}
