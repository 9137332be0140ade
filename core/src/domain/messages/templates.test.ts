import {aTemplate} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import en from '../../i18n/locales/en/readyTemplates.json';
import tr from '../../i18n/locales/tr/readyTemplates.json';
import {isReminder, listTemplates, READY_TEMPLATE_IDS} from './templates';

describe('the ready-made templates', () => {
  it("come before the user's own, and keep their place when edited", () => {
    const stored = [
      aTemplate({name: 'Mine'}),
      aTemplate({id: READY_TEMPLATE_IDS.gentle, name: 'Edited'}),
    ];

    expect(listTemplates(stored, en).map(({name}) => name)).toEqual([
      'Edited',
      'Overdue payment',
      'Installment due',
      'Job done',
      'Coming tomorrow',
      'Thank you',
      'Mine',
    ]);
  });

  it('stay away once deleted', () => {
    const deleted = aTemplate({
      id: READY_TEMPLATE_IDS.thanks,
      deletedAt: '2027-03-01T10:00:00.000Z',
    });

    expect(listTemplates([deleted], tr).map(({id}) => id)).not.toContain(
      deleted.id,
    );
  });

  it('count as reminders only where they chase a debt', () => {
    expect(
      listTemplates([], en)
        .filter(isReminder)
        .map(({name}) => name),
    ).toEqual(['Gentle reminder', 'Overdue payment', 'Installment due']);
  });
});

it.each([
  ['You owe {balance}', true],
  ['Happy new year, {name}', false],
])('counts the user’s own "%s" as a reminder: %s', (body, counts) => {
  expect(isReminder(aTemplate({body}))).toBe(counts);
});
