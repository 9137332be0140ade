import type {Language} from '../records/records';

const NOT_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;

/** Lower case with no accents: `İsmail IŞIK` becomes `ismail isik`. */
export function foldText(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(/[İı]/g, 'i')
    .replace(/[‘’]/g, "'")
    .normalize('NFD')
    .replace(ACCENTS, '')
    .toLowerCase();
}

const collators: Partial<Record<Language, Intl.Collator>> = {};

export function collatorFor(language: Language): Intl.Collator {
  return (collators[language] ??= new Intl.Collator(language, {numeric: true}));
}
