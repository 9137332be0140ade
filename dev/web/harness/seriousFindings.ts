import {AxeBuilder} from '@axe-core/playwright';

import type {Tab} from './Tab';

/** What axe finds in both themes. The dark one differs only in its colours, so only they are checked again. */
export async function seriousFindings(
  {page}: Tab,
  within = 'html',
): Promise<string[]> {
  // No script can run in a document's frame, and that includes axe.
  const axe = (): AxeBuilder =>
    new AxeBuilder({page})
      .setLegacyMode()
      .options({iframes: false, resultTypes: ['violations']})
      .include(within);

  await page.emulateMedia({colorScheme: 'light'});
  const light = await axe().analyze();
  await page.emulateMedia({colorScheme: 'dark'});
  const dark = await axe().withRules('color-contrast').analyze();
  return Object.entries({light, dark}).flatMap(([theme, {violations}]) =>
    violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .map(({id, nodes}) => `${id} in ${theme}: ${nodes[0]?.html}`),
  );
}
