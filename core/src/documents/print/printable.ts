import type {Day} from '../../domain/records/fields';
import type {Settings} from '../../domain/records/records';
import {formatterFor, type Formatter} from '../../i18n/format';
import {translatorFor, type Translate} from '../../i18n/i18n';
import {html, type Html} from './html';
import {DOCUMENT_CSS} from './styles';

export interface Printable {
  /** A whole A4 document that loads nothing and runs nothing. */
  html: string;
  /** ASCII, ending in `.pdf`. */
  fileName: string;
  title: string;
}

/** The business that issues a document, and on what day. A `Book` can be passed as it is. */
export interface Issuer {
  settings: Settings;
  today: Day;
  /** A `data:` address. */
  logo?: string | null;
}

export interface PrintContext extends Issuer {
  t: Translate;
  format: Formatter;
}

export function printContext({settings, today, logo}: Issuer): PrintContext {
  return {
    settings,
    today,
    logo,
    t: translatorFor(settings.language),
    format: formatterFor(settings),
  };
}

export function documentHtml(
  title: string,
  pages: readonly Html[],
  context: PrintContext,
): string {
  return htmlOfSheets(title, numberedSheets(title, pages, context), context);
}

/** Each page with its footer. */
export function numberedSheets(
  title: string,
  pages: readonly Html[],
  {t}: PrintContext,
): Html[] {
  return pages.map(
    (content, index) =>
      html`<div class="page">
        <div class="content">${content}</div>
        <footer>
          <p>${title}</p>
          <p>${t('documents.page', {page: index + 1, pages: pages.length})}</p>
        </footer>
      </div>`,
  );
}

export function htmlOfSheets(
  title: string,
  sheets: readonly Html[],
  {settings}: PrintContext,
): string {
  return [
    `<!doctype html><html lang="${settings.language}"><head><meta charset="utf-8">`,
    html`<title>${title}</title>`,
    `<style>${DOCUMENT_CSS}</style></head>`,
    html`<body>
      ${sheets}
    </body>`,
    '</html>',
  ].join('');
}
