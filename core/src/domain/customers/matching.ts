import {digitsOf} from '../values/digits';
import {foldText} from './search';

interface Searchable {
  name: string;
  phone?: string | null;
  address?: string | null;
  notes?: string | null;
}

type Test = (searchText: string) => boolean;

// How well a text fits a search. Lower is better.
const WHOLE_WORDS = 0;
const WORD_STARTS = 1;
const ANYWHERE = 2;
export const NO_MATCH = 3;

const APOSTROPHES = /['`´ʼ]/g;
const BETWEEN_WORDS = /[\s,.;:/()+"“”–-]+/g;
const PHONE_LIKE = /^[\s()+.-]*\d[\d\s()+.-]*$/;
const PREFIX = /^(\+|00)\d{1,3}\b|^\(?0(?!0)/;
const TELLING_DIGITS = 9;
const SHORTEST_AREA_CODE = 3;
const CALLING_CODE_LENGTHS = [1, 2, 3];
/** Fewer digits are more likely to be a number's ending. */
const MAY_HAVE_CALLING_CODE = /^[1-9]\d{4}/;

/** Folded words, each between spaces: `Şule O’Neil-Kaya` becomes ` sule oneil kaya `. */
export function wordsOf(text: string): string {
  return ` ${foldText(text)} `
    .replace(APOSTROPHES, '')
    .replace(BETWEEN_WORDS, ' ');
}

/** The text that a search looks in. Make it once for each record, not on each keystroke. */
export function searchTextOf({
  name,
  phone,
  address,
  notes,
}: Searchable): string {
  return wordsOf([name, address, notes, phone && digitsOf(phone)].join(' '));
}

/** What must each be found: the words, or one number however it is spaced. */
export function termsOf(query: string): string[] {
  return PHONE_LIKE.test(query) ? [query] : wordsOf(query).trim().split(' ');
}

function hasAll(parts: string[]): Test {
  const [first = ''] = parts;
  if (parts.length === 1) return text => text.includes(first);
  return text =>
    text.includes(first) && parts.every(part => text.includes(part));
}

function hasAny(parts: string[]): Test {
  const distinct = [...new Set(parts)];
  if (distinct.length === 1) return hasAll(distinct);
  return text => distinct.some(part => text.includes(part));
}

/** A number may be stored with another prefix than the one that is typed, or with none. */
function otherSpellings(query: string): string[] {
  const rest = digitsOf(query.replace(PREFIX, '')).slice(-TELLING_DIGITS);
  const spellings = rest.length < SHORTEST_AREA_CODE ? [] : [rest];
  const digits = digitsOf(query).replace(/^00/, '');
  if (!MAY_HAVE_CALLING_CODE.test(digits)) return spellings;
  return CALLING_CODE_LENGTHS.map(length => digits.slice(length))
    .filter(national => national.length >= SHORTEST_AREA_CODE)
    .flatMap(national => [` ${national}`, ` 0${national}`])
    .concat(spellings, digits);
}

function grader(
  anywhere: Test,
  atStarts: Test,
  whole: Test,
): (searchText: string) => number {
  return text => {
    if (!anywhere(text)) return NO_MATCH;
    if (!atStarts(text)) return ANYWHERE;
    return whole(text) ? WHOLE_WORDS : WORD_STARTS;
  };
}

/** Grades a text from `wordsOf` or `searchTextOf`. The words may come in any order. */
export function createGrader(query: string): (searchText: string) => number {
  const isNumber = PHONE_LIKE.test(query);
  const terms = isNumber
    ? [digitsOf(query), wordsOf(query).trim()]
    : termsOf(query);
  const has = isNumber ? hasAny : hasAll;
  return grader(
    has(isNumber ? terms.concat(otherSpellings(query.trim())) : terms),
    has(terms.map(term => ` ${term}`)),
    has(terms.map(term => ` ${term} `)),
  );
}

export function createMatcher(query: string): Test {
  const gradeOf = createGrader(query);
  return text => gradeOf(text) !== NO_MATCH;
}
