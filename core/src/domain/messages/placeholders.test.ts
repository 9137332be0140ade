import {describe, expect, it} from 'vitest';

import {fillTemplate, PLACEHOLDERS, unknownPlaceholders} from './placeholders';

const NOTHING = Object.fromEntries(PLACEHOLDERS.map(name => [name, '']));

const fill = (body, details = {}) =>
  fillTemplate(body, {...NOTHING, name: 'Oya', ...details});

it('keeps a name that looks like a placeholder as it is', () => {
  expect(fill('Dear {name}', {name: '{balance} $&'}).text).toBe(
    'Dear {balance} $&',
  );
});

describe('a missing detail', () => {
  it('takes its line with it when it is optional', () => {
    expect(
      fill('Hello {name}\n\nPay to {iban}\n\nThanks\n{businessName}'),
    ).toMatchObject({
      text: 'Hello Oya\n\nThanks',
      holes: [],
    });
  });

  it('is a hole when the message needs it', () => {
    expect(fill('Hello {name}\nPay by {dueDate}')).toMatchObject({
      text: 'Hello Oya\nPay by ',
      holes: ['dueDate'],
    });
  });

  it('is a hole when its line holds another detail', () => {
    expect(
      fill('Hello\nPay {balance} to {iban}', {balance: '₺5.00'}),
    ).toMatchObject({
      text: 'Hello\nPay ₺5.00 to ',
      holes: ['iban'],
    });
  });

  it('is a hole when its line is the whole message', () => {
    expect(fill('Please pay to {iban}').holes).toEqual(['iban']);
  });
});

it.each([
  ['{name} {Name} {total} {total}', ['{Name}', '{total}']],
  ['Hi {name, you owe {balance}', ['{name']],
  ['Hi name}, you owe {balance}', ['name}']],
  ['Hi {{name}}', ['{', '}']],
])('finds what cannot be filled in "%s"', (body, unknown) => {
  expect(unknownPlaceholders(body)).toEqual(unknown);
});
