import {phoneEnding, phoneKey} from '../phones/phoneKey';
import {digitsOf} from '../values/digits';
import {wordsOf} from './matching';

/** One name has all the words of the other, as "Oya Er" has those of "Oya". */
export function areNamesAlike(a: string, b: string): boolean {
  const hasWordsOf = (name: string, other: string): boolean =>
    wordsOf(other)
      .trim()
      .split(' ')
      .every(word => wordsOf(name).includes(` ${word} `));
  return hasWordsOf(a, b) || hasWordsOf(b, a);
}

/** One digit is wrong, missing or extra, or two have changed places. */
export function areNumbersAlike(
  a: string | null,
  b: string | null,
  country: string,
): boolean {
  if (!a || !b) return false;
  // A number that lacks a digit has no international form, so both are compared as typed too.
  if (isOneSlipApart(digitsOf(a), digitsOf(b))) return true;
  return (
    !endFarApart(a, b, country) &&
    isOneSlipApart(phoneKey(a, country) ?? a, phoneKey(b, country) ?? b)
  );
}

/** One slip brings at most one new digit into an ending. Asking this first spares the slow reading of most numbers. */
function endFarApart(a: string, b: string, country: string): boolean {
  const [ofA, ofB] = [phoneEnding(a, country), phoneEnding(b, country)];
  if (!ofA || !ofB) return false;
  return [...ofA].filter(digit => !ofB.includes(digit)).length > 1;
}

function isOneSlipApart(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const agreeAfter = (inA: number, inB: number): boolean =>
    a.slice(at + inA) === b.slice(at + inB);
  const areSwapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return (
    agreeAfter(1, 1) ||
    agreeAfter(0, 1) ||
    agreeAfter(1, 0) ||
    (areSwapped && agreeAfter(2, 2))
  );
}
