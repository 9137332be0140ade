import {createInstance, type i18n, type TFunction} from 'i18next';

import type {Language} from '../domain/records/records';
import {en} from './locales/en';
import {tr} from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export type Translate = TFunction;

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {en: {translation: en}, tr: {translation: tr}},
    initAsync: false,
    // React and the document builders escape text where they place it.
    interpolation: {escapeValue: false},
  });
  return instance;
}

const catalogue = createI18n('en');

/** For text made outside React: documents, messages and notifications. */
export function translatorFor(language: Language): Translate {
  return catalogue.getFixedT(language);
}
