import {expect, it} from 'vitest';

import {LANGUAGES, type Language} from '../../domain/records/records';
import {translatorFor} from '../../i18n/i18n';
import {helpTopics} from './helpTopics';

const piecesIn = (language: Language) =>
  helpTopics(language).flatMap(topic => topic.paragraphs.flat());

it.each(LANGUAGES)('names a button by its own label in %s', language => {
  expect(piecesIn(language)).toContainEqual({
    text: translatorFor(language)('payments.add'),
    isLabel: true,
  });
});

it('joins the labels of a path', () => {
  expect(piecesIn('en')).toContainEqual({
    text: 'Settings › Recently deleted',
    isLabel: true,
  });
});

it.each(LANGUAGES)('uses no label that has a blank to fill in %s', language => {
  expect(piecesIn(language).filter(({text}) => text.includes('{'))).toEqual([]);
});

it('names as many buttons in each Turkish paragraph as in the English one', () => {
  const shapeOf = (language: Language) =>
    helpTopics(language).map(({paragraphs}) =>
      paragraphs.map(pieces => pieces.length),
    );

  expect(shapeOf('tr')).toEqual(shapeOf('en'));
});
