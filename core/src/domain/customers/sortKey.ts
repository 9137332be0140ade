import type {Language} from '../records/records';

const SIGNS_AND_DIGITS = [..." -,.'()/&0123456789"];
const NUMBER = /0*(\d+)/g;

/** Each character's place, as a character that sorts there. Letters written together share a place. */
function placesIn(alphabet: string): Map<string, string> {
  const places = new Map<string, string>();
  SIGNS_AND_DIGITS.concat(alphabet.split(' ')).forEach((characters, place) => {
    for (const character of characters)
      places.set(character, String.fromCharCode(place));
  });
  return places;
}

const PLACES: Record<Language, Map<string, string>> = {
  en: placesIn(
    'aAâÂ bB cCçÇ dD eEéÉ fF gGğĞ hH iIİ ı jJ kK lL mM nN oOöÖ pP qQ rR sSşŞ tT uUüÜ vV wW xX yY zZ',
  ),
  tr: placesIn(
    'aAâÂ bB cC çÇ dD eEéÉ fF gG ğĞ hH ıI iİ jJ kK lL mM nN oO öÖ pP qQ rR sS şŞ tT uU üÜ vV wW xX yY zZ',
  ),
};

/** With its length in front, 9 comes before 10. */
function withLength(_: string, digits: string): string {
  return String(digits.length).padStart(3, '0') + digits;
}

/**
 * Two names whose keys differ are in the same order as their keys, so the
 * collator need not be asked. Null for a name with a character not listed here.
 */
export function sortKey(name: string, language: Language): string | null {
  const places = PLACES[language];
  const key: string[] = [];
  for (const character of name.replace(NUMBER, withLength)) {
    const place = places.get(character);
    if (place === undefined) return null;
    key.push(place);
  }
  return key.join('');
}
