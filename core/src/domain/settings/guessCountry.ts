import {getCountriesForTimezone} from 'countries-and-timezones';

/**
 * Where a device is. Its `region` often comes with its language, as "US" does with
 * English, so that only decides when the time zone has several countries or none.
 */
export function guessCountry(timeZone: string, region: string): string {
  const countries = getCountriesForTimezone(timeZone);
  const likeliest = countries.find(({id}) => id === region) ?? countries[0];
  return likeliest?.id ?? region;
}
