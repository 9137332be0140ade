import {expect, it} from 'vitest';

import {loadedScriptKb} from './harness/loadedScriptKb';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it('gets from Sign-in to the customers on under 350 KB of gzipped script', async () => {
  const {tab} = await panel.openDesk();

  expect(await loadedScriptKb(tab.page)).toSatisfy(
    (size: number) => size > 0 && size < 350,
  );
});
