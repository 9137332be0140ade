import type {Language} from '../records/records';
import {digitsOf} from '../values/digits';

interface Searchable {
  name: string;
  phone?: string | null;
  notes?: string | null;
}

const NOT_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;
const PHONE_LIKE = /^[\s()+.-]*\d[\d\s()+.-]*$/;
const PREFIX = /^(\+|00)\d{1,3}\b|^\(?0/;
const TELLING_DIGITS = 9;
const SHORTEST_AREA_CODE = 3;

/** Lower case with no accents: `İsmail IŞIK` becomes `ismail isik`. */
export function foldText(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(/[İı]/g, 'i')
    .replace(/[‘’]/g, "'")
    .normalize('NFD')
    .replace(ACCENTS, '')
    .toLowerCase();
}

/** The text that a search looks in. It is made once for each record, not on each keystroke. */
export function searchTextOf({name, phone, notes}: Searchable): string {
  const text = foldText(notes ? `${name}\n${notes}` : name);
  return phone ? `${text}\n${digitsOf(phone)}` : text;
}

/** A number may be stored with another prefix than the one that is typed, or with none. */
function numberMatcher(query: string): (searchText: string) => boolean {
  const digits = digitsOf(query);
  const rest = digitsOf(query.replace(PREFIX, '')).slice(-TELLING_DIGITS);
  const wanted = rest.length < SHORTEST_AREA_CODE ? digits : rest;
  return text => text.includes(wanted) || text.includes(query);
}

/** Finds all the words in any order, or a number however it is spaced. */
export function createMatcher(query: string): (searchText: string) => boolean {
  const folded = foldText(query).trim();
  if (PHONE_LIKE.test(folded)) return numberMatcher(folded);

  const words = folded.split(/\s+/);
  if (words.length === 1) return text => text.includes(folded);
  return text => words.every(word => text.includes(word));
}

const collators: Partial<Record<Language, Intl.Collator>> = {};

export function collatorFor(language: Language): Intl.Collator {
  return (collators[language] ??= new Intl.Collator(language, {numeric: true}));
}
