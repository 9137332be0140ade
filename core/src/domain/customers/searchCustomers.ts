import type {Ledger} from '../ledger/ledger';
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

// Text is folded when a search first needs it, and kept for as long as its ledger is.
const foldedTexts = new WeakMap<Ledger, Texts>();

function foldDetails(ledger: Ledger): Texts {
  const texts = {withDetails: searchTextOf(ledger.customer)};
  foldedTexts.set(ledger, texts);
  return texts;
}

/** The same few descriptions fill most of a book, so `known` has each folded only once. */
function foldJobs({jobs}: Ledger, known: Map<string, string>): string {
  let text = '';
  for (const {kind, description} of jobs) {
    if (kind !== 'work') continue;
    if (!known.has(description)) known.set(description, wordsOf(description));
    text += known.get(description);
  }
  return text;
}

/**
 * The best match first: that very name, then matches in the name, in the other
 * details and in jobs. Equal matches keep the order of `listed`.
 */
export function searchCustomers(
  listed: readonly Ledger[],
  search: string,
): Customer[] {
  const wanted = wordsOf(search);
  const matches = createMatcher(search);
  const gradeOf = createGrader(search);
  const looksInJobs = wanted.trim().length >= SHORTEST_JOB_SEARCH;
  const knownJobs = new Map<string, string>();
  const byGrade = (): Customer[][] => Array.from({length: NO_MATCH}, () => []);
  const named: Customer[] = [];
  const [inName, inDetails, inJobs] = [byGrade(), byGrade(), byGrade()];

  for (const ledger of listed) {
    const {customer} = ledger;
    const texts = foldedTexts.get(ledger) ?? foldDetails(ledger);
    if (matches(texts.withDetails)) {
      const name = (texts.name ??= wordsOf(customer.name));
      const group =
        name === wanted
          ? named
          : (inName[gradeOf(name)] ?? inDetails[gradeOf(texts.withDetails)]);
      group?.push(customer);
    } else if (looksInJobs) {
      texts.withJobs ??= texts.withDetails + foldJobs(ledger, knownJobs);
      inJobs[gradeOf(texts.withJobs)]?.push(customer);
    }
  }
  return named.concat(...inName, ...inDetails, ...inJobs);
}
