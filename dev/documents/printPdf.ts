import type {Browser} from 'playwright-core';
import {extractText, getDocumentProxy} from 'unpdf';

/** Prints as the phones do: on the document's own page size, without backgrounds. */
export async function printPdf(
  browser: Browser,
  html: string,
): Promise<Uint8Array> {
  const page = await browser.newPage();
  try {
    await page.setContent(html);
    return new Uint8Array(await page.pdf({preferCSSPageSize: true}));
  } finally {
    await page.close();
  }
}

/** The text of each printed page, on one line. */
export async function printedPages(
  browser: Browser,
  html: string,
): Promise<string[]> {
  const {text} = await extractText(await printPdf(browser, html));
  return text.map(page => page.replace(/\s+/g, ' '));
}

/** In whole points. */
export async function printedPageSize(
  browser: Browser,
  html: string,
): Promise<{width: number; height: number}> {
  const pdf = await getDocumentProxy(await printPdf(browser, html));
  const {width, height} = (await pdf.getPage(1)).getViewport({scale: 1});
  return {width: Math.round(width), height: Math.round(height)};
}
