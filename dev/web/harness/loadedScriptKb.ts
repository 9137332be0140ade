import {gzipSync} from 'node:zlib';

import type {Page} from 'playwright-core';

/** For all the script from Sign-in to the list of customers. */
export const SCRIPT_BUDGET_KB = 378;

/** The gzipped size, in KB, of every script that the page has loaded. */
export async function loadedScriptKb(page: Page): Promise<number> {
  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({name}) => name),
  );
  let bytes = 0;
  for (const url of new Set(urls.filter(name => name.endsWith('.js')))) {
    bytes += gzipSync(await (await fetch(url)).arrayBuffer()).length;
  }
  return bytes / 1000;
}
