import type {Standing} from '../ledger/standing';
import type {Customer} from '../records/records';
import {
  createGrader,
  createMatcher,
  NO_MATCH,
  searchTextOf,
  wordsOf,
} from './matching';

/** Nearly everyone has a job with any one or two letters in it. */
const SHORTEST_JOB_SEARCH = 3;

/** Each text holds the one before it, since a search's words may be spread over them. */
interface Texts {
  name?: string;
  withDetails: string;
  withJobs?: string;
}

// Text is folded when a search first needs it, and kept for as long as its standing is.
const foldedTexts = new WeakMap<Standing, Texts>();

function foldDetails(standing: Standing): Texts {
  const texts = {withDetails: searchTextOf(standing.customer)};
  foldedTexts.set(standing, texts);
  return texts;
}

/** The same few descriptions fill most of a book, so `known` has each folded only once. */
function foldJobs({jobs = []}: Standing, known: Map<string, string>): string {
  let text = '';
  for (const {kind, description} of jobs) {
    if (kind !== 'work') continue;
    if (!known.has(description)) known.set(description, wordsOf(description));
    text += known.get(description);
  }
  return text;
}

export function searchesJobs(search: string): boolean {
  return wordsOf(search).trim().length >= SHORTEST_JOB_SEARCH;
}

/**
 * The best match first: that very name, then matches in the name, in the other
 * details and in jobs. Equal matches keep the order of `listed`.
 */
export function searchCustomers(
  listed: readonly Standing[],
  search: string,
): Customer[] {
  const wanted = wordsOf(search);
  const matches = createMatcher(search);
  const gradeOf = createGrader(search);
  const looksInJobs = searchesJobs(search);
  const knownJobs = new Map<string, string>();
  const byGrade = (): Customer[][] => Array.from({length: NO_MATCH}, () => []);
  const named: Customer[] = [];
  const [inName, inDetails, inJobs] = [byGrade(), byGrade(), byGrade()];

  for (const standing of listed) {
    const {customer} = standing;
    const texts = foldedTexts.get(standing) ?? foldDetails(standing);
    if (matches(texts.withDetails)) {
      const name = (texts.name ??= wordsOf(customer.name));
      const group =
        name === wanted
          ? named
          : (inName[gradeOf(name)] ?? inDetails[gradeOf(texts.withDetails)]);
      group?.push(customer);
    } else if (looksInJobs) {
      texts.withJobs ??= texts.withDetails + foldJobs(standing, knownJobs);
      inJobs[gradeOf(texts.withJobs)]?.push(customer);
    }
  }
  return named.concat(...inName, ...inDetails, ...inJobs);
}
