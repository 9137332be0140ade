import type {Standing} from '../ledger/standing';
import type {Customer} from '../records/records';
import {createGrader, NO_MATCH, searchTextOf, wordsOf} from './matching';

/** Nearly everyone has a job with any one or two letters in it. */
const SHORTEST_JOB_SEARCH = 3;

interface Texts {
  name: string;
  /** With the name, since a search's words may be spread over both. */
  withDetails: string;
}

// Text is folded once, and kept for as long as what it came from.
const foldedTexts = new WeakMap<Customer, Texts>();
const foldedWithJobs = new WeakMap<Standing, string>();

/** A search calls this itself. Calling it ahead spares the first keystroke the work. */
export function foldCustomer(customer: Customer): Texts {
  let texts = foldedTexts.get(customer);
  if (!texts) {
    texts = {name: wordsOf(customer.name), withDetails: searchTextOf(customer)};
    foldedTexts.set(customer, texts);
  }
  return texts;
}

/** The same few descriptions fill most of a book, so `known` has each folded only once. */
function foldWithJobs(standing: Standing, known: Map<string, string>): string {
  let text = foldCustomer(standing.customer).withDetails;
  for (const {kind, description} of standing.jobs ?? []) {
    if (kind !== 'work') continue;
    if (!known.has(description)) known.set(description, wordsOf(description));
    text += known.get(description);
  }
  foldedWithJobs.set(standing, text);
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
  const gradeOf = createGrader(search);
  const looksInJobs = searchesJobs(search);
  const knownJobs = new Map<string, string>();
  const byGrade = (): Customer[][] => Array.from({length: NO_MATCH}, () => []);
  const named: Customer[] = [];
  const [inName, inDetails, inJobs] = [byGrade(), byGrade(), byGrade()];

  for (const standing of listed) {
    const {customer} = standing;
    const {name, withDetails} = foldCustomer(customer);
    const grade = gradeOf(withDetails);
    if (grade !== NO_MATCH) {
      const group =
        name === wanted ? named : (inName[gradeOf(name)] ?? inDetails[grade]);
      group?.push(customer);
    } else if (looksInJobs) {
      const withJobs =
        foldedWithJobs.get(standing) ?? foldWithJobs(standing, knownJobs);
      inJobs[gradeOf(withJobs)]?.push(customer);
    }
  }
  return named.concat(...inName, ...inDetails, ...inJobs);
}
