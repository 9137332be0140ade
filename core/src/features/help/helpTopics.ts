import type {Language} from '../../domain/records/records';
import {translatorFor} from '../../i18n/i18n';
import {en} from './en';
import {tr} from './tr';
import {TOPIC_NAMES, type Label, type TopicName} from './wording';

const WORDINGS = {en, tr};
/** Stands on both sides of a label. */
const MARK = '**';

export interface Piece {
  text: string;
  isLabel: boolean;
}

export interface HelpTopic {
  name: TopicName;
  title: string;
  paragraphs: Piece[][];
}

export function helpTopics(language: Language): HelpTopic[] {
  const t = translatorFor(language);
  const label: Label = (...keys) =>
    MARK + keys.map(key => t(key)).join(' › ') + MARK;
  const topics = WORDINGS[language](label);
  return TOPIC_NAMES.map(name => ({
    name,
    title: topics[name].title,
    paragraphs: topics[name].paragraphs.map(piecesOf),
  }));
}

function piecesOf(paragraph: string): Piece[] {
  return paragraph
    .split(MARK)
    .map((text, index) => ({text, isLabel: index % 2 === 1}));
}
