import type {Tab} from './Tab';

/** The profile's cookies, web storage, IndexedDB rows and cached addresses, as one text. */
export async function leftInBrowser({page}: Tab): Promise<string> {
  const stored = await page.context().storageState({indexedDB: true});
  const rest = await page.evaluate(async () => {
    const opened = await Promise.all(
      (await caches.keys()).map(name => caches.open(name)),
    );
    const requests = await Promise.all(opened.map(cache => cache.keys()));
    return [{...sessionStorage}, requests.flat().map(({url}) => url)];
  });
  return JSON.stringify([stored, rest]);
}
