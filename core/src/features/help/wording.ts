import type {ParseKeys} from 'i18next';

export const TOPIC_NAMES = [
  'start',
  'importing',
  'customer',
  'jobs',
  'payments',
  'installments',
  'visits',
  'gettingPaid',
  'reports',
  'mistakes',
  'offline',
  'devices',
  'backup',
] as const;
export type TopicName = (typeof TOPIC_NAMES)[number];

/** Names a button by its real label. Several keys make a path, such as "Settings › Help". */
export type Label = (...keys: ParseKeys[]) => string;

/** One language's help. */
export type Wording = (
  label: Label,
) => Record<TopicName, {title: string; paragraphs: string[]}>;
