import {expect, it} from 'vitest';

import {translatorFor} from './i18n';
import {jobTitle} from './jobTitle';

const t = translatorFor('tr');

it('words an opening balance in the current language', () => {
  expect(jobTitle({kind: 'opening', description: 'Opening balance'}, t)).toBe(
    t('terms.jobKind.opening'),
  );
});

it('words afresh an opening balance that the first release stored', () => {
  expect(jobTitle({kind: 'opening', description: 'Devir'}, t)).toBe(
    'Eski borç (devir)',
  );
});

it("keeps the owner's own words for an opening balance", () => {
  expect(jobTitle({kind: 'opening', description: 'Blue notebook'}, t)).toBe(
    'Blue notebook',
  );
});
