import type {DeviceLocale} from '@ustapad/core/data/platform';
import type {MapsSystem} from '@ustapad/core/domain/customers/mapLink';
import {guessCountry} from '@ustapad/core/domain/settings/guessCountry';

// In the order to try them: Edge also says "Chrome", and Android also says "Linux".
const BROWSERS = {
  Edg: 'Edge',
  OPR: 'Opera',
  Firefox: 'Firefox',
  Chrome: 'Chrome',
  Safari: 'Safari',
};
const SYSTEMS = {
  Windows: 'Windows',
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Mac: 'Mac',
  CrOS: 'ChromeOS',
  Linux: 'Linux',
};

/** Such as "Chrome · Windows". */
export function browserName(userAgent: string = navigator.userAgent): string {
  return [BROWSERS, SYSTEMS]
    .flatMap(
      names =>
        Object.entries(names).find(([mark]) => userAgent.includes(mark))?.[1] ??
        [],
    )
    .join(' · ');
}

export function browserLocale(
  tag: string = navigator.language,
  timeZone: string = new Intl.DateTimeFormat().resolvedOptions().timeZone,
): DeviceLocale {
  // Linux can add a variant that is no part of a language tag, as in "en-US@posix".
  const {language, region = ''} = new Intl.Locale(
    tag.replace(/@.*/, ''),
  ).maximize();
  return {
    language: language === 'tr' ? 'tr' : 'en',
    // A region can also be a continent's number, as in "es-419".
    country: guessCountry(timeZone, /^[A-Z]{2}$/.test(region) ? region : 'US'),
  };
}

/** Null on a system that comes with no maps app. */
export function mapsSystem(
  userAgent: string = navigator.userAgent,
): MapsSystem | null {
  if (userAgent.includes('Android')) return 'android';
  return userAgent.includes('Mac OS') ? 'apple' : null;
}
