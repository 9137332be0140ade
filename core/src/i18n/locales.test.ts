import {describe, expect, it} from 'vitest';

import {translatorFor} from './i18n';
import {en} from './locales/en';
import {tr} from './locales/tr';

function textsOf(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : textsOf(value, `${prefix}${key}.`),
  );
}

function placeholdersByKey(tree: object) {
  return Object.fromEntries(
    textsOf(tree).map(([key, text]) => [
      key,
      new Set(text.match(/\{+[^{}]+\}+/g)),
    ]),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(placeholdersByKey(tr)).toEqual(placeholdersByKey(en));
});

it("writes counts with the language's thousands mark", () => {
  expect(translatorFor('tr')('customers.count', {count: 5000})).toBe(
    '5.000 müşteri',
  );
});

describe.each([
  ['English', textsOf(en)],
  ['Turkish', textsOf(tr)],
])('%s', (_language, texts) => {
  const stemsOf = (suffix: string) =>
    new Set(
      texts
        .filter(([key]) => key.endsWith(suffix))
        .map(([key]) => key.slice(0, -suffix.length)),
    );

  it('leaves no text empty', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('gives each plural both of its forms', () => {
    expect(stemsOf('_one')).toEqual(stemsOf('_other'));
  });
});
