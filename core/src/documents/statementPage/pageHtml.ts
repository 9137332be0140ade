import type {Language} from '../../domain/records/records';
import {html, type Content} from '../print/html';
import {PAGE_CSS} from './pageStyles';

interface Page {
  language: Language;
  /** Chat apps show the title and the description to anyone who sees the link, so neither holds a figure. */
  title: string;
  description: string;
  css?: string;
  content: Content;
}

/** A whole web page that loads nothing and runs nothing. */
export function pageHtml({
  language,
  title,
  description,
  css = PAGE_CSS,
  content,
}: Page): string {
  return [
    `<!doctype html><html lang="${language}"><head><meta charset="utf-8">`,
    html`<meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="format-detection" content="telephone=no" />
      <title>${title}</title>
      <meta name="description" content="${description}" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${description}" />`,
    `<style>${css}</style></head>`,
    html`<body>
      <main>${content}</main>
    </body>`,
    '</html>',
  ].join('');
}
