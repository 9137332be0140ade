import type {LegalPage} from '../../contract/operator';
import type {Translate} from '../../i18n/i18n';
import type {Content, Html} from '../print/html';

/** Whoever runs the server. */
export interface Operator {
  name: string | null;
  email: string | null;
  /** How long they keep a backup of the database. */
  backupDays: number | null;
}

/** The server hands these in, so that the pages say what it really does. */
export interface ServerFacts {
  operator: Operator;
  hasGoogle: boolean;
  idleDeviceDays: number;
  endedSessionDays: number;
}

export interface LegalText {
  intro: Content;
  sections: {title: string; points: Content[]}[];
}

/** One language's text for both pages. A point that is null or false is left out. */
export type Wording = (
  facts: ServerFacts & {emailLink: Html | null},
  t: Translate,
) => Record<LegalPage, LegalText>;

/** The panel asks a visitor to sign in, and then opens this page. */
export const PANEL_ACCOUNT_PATH = '/settings/account';
