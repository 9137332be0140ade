import {sortByName} from '../domain/customers/customerList';
import type {Language} from '../domain/records/records';
// Hermes has no Intl.DisplayNames, so these are Node's names for each country with a dialling code.
import countryNames from './countryNames.json';

export interface Country {
  /** ISO 3166, such as "TR". */
  code: string;
  name: string;
}

export function listCountries(language: Language): Country[] {
  const countries = Object.entries(countryNames).map(([code, names]) => ({
    code,
    name: names[language],
  }));
  return sortByName(countries, language);
}

/** An unknown code is returned as it is. */
export function countryName(code: string, language: Language): string {
  const names: Record<string, Record<Language, string>> = countryNames;
  return names[code]?.[language] ?? code;
}
