import {generateBook} from '@ustapad/dev/sample/generateBook';
import {seededRandom} from '@ustapad/dev/sample/random';
import {describe, expect, it, onTestFinished, vi} from 'vitest';

import {LANGUAGES} from '../records/records';
import {sortByName} from './customerList';
import {createNameSorter} from './nameOrder';
import {collatorFor} from './search';

const LISTED =
  " -,.'()/&0123456789aâbcçdeéfgğhıijklmnoöpqrsştuüvwxyzAÂBCÇDEÉFGĞHIİJKLMNOÖPQRSŞTUÜVWXYZ";

describe.each(LANGUAGES)('in %s', language => {
  it.each([
    ['letters and signs', LISTED],
    ['numbers', '00129 .a'],
    ['other scripts among ours', 'sStcß\u0327æЯж٣3🙂'],
  ])('names made of %s sort as the collator has them', (_, characters) => {
    const {pick, between} = seededRandom(1);
    const named = Array.from({length: 5000}, () => ({
      name: Array.from({length: between(1, 5)}, () =>
        pick([...characters]),
      ).join(''),
    }));

    expect(sortByName(named, language).map(({name}) => name)).toEqual(
      named.map(({name}) => name).sort(collatorFor(language).compare),
    );
  });

  it('500 ordinary customers are sorted without the collator', () => {
    const customers = generateBook({
      seed: 1,
      shape: {customers: 500, jobsEach: 0},
    }).flatMap(change =>
      change.collection === 'customers' ? change.record : [],
    );
    const compare = vi.spyOn(
      Intl.Collator.prototype as {compare: unknown},
      'compare',
      'get',
    );
    onTestFinished(() => compare.mockRestore());

    createNameSorter(language)(customers);

    expect(compare).not.toHaveBeenCalled();
  });
});
