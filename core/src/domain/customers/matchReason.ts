import type {Standing} from '../ledger/standing';
import {createMatcher, searchTextOf, termsOf, wordsOf} from './matching';

export interface MatchReason {
  field: 'phone' | 'address' | 'notes' | 'job';
  text: string;
}

/** A match further in than this would be cut off a narrow row. */
const LONGEST_LEAD = 12;

/** Leaves out the words that would push the match out of sight. */
function excerpt(text: string, isFound: (words: string) => boolean): string {
  const words = text.split(/\s+/);
  const place = words.findIndex(word => isFound(wordsOf(word)));
  const isFarIn =
    place > 0 && words.slice(0, place).join(' ').length > LONGEST_LEAD;
  return isFarIn ? `…${words.slice(place).join(' ')}` : words.join(' ');
}

/** Why a search lists this customer: the text with the most of what their name lacks. */
export function matchReason(
  {customer, jobs = []}: Pick<Standing, 'customer' | 'jobs'>,
  search: string,
): MatchReason | null {
  const name = wordsOf(customer.name);
  const lacking = termsOf(search)
    .map(term => createMatcher(term))
    .filter(matches => !matches(name));
  if (lacking.length === 0) return null;

  const countIn = (words: string): number =>
    lacking.filter(matches => matches(words)).length;
  const work = jobs.filter(job => job.kind === 'work');
  const candidates: MatchReason[] = [
    {field: 'address', text: customer.address ?? ''},
    {field: 'phone', text: customer.phone ?? ''},
    {field: 'notes', text: customer.notes ?? ''},
    ...Array.from(new Set(work.map(job => job.description)), text => ({
      field: 'job' as const,
      text,
    })),
  ];

  let best: MatchReason | null = null;
  let mostFound = 0;
  for (const candidate of candidates) {
    const {field, text} = candidate;
    const found = countIn(
      field === 'phone' ? searchTextOf({name: '', phone: text}) : wordsOf(text),
    );
    if (found > mostFound) [best, mostFound] = [candidate, found];
    if (found === lacking.length) break;
  }
  return (
    best && {
      ...best,
      text:
        best.field === 'phone'
          ? best.text
          : excerpt(best.text, words => countIn(words) > 0),
    }
  );
}
