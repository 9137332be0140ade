import {expect, it} from 'vitest';

import {loadedScriptKb, SCRIPT_BUDGET_KB} from './harness/loadedScriptKb';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it('gets from Sign-in to the customers within the budget for script', async () => {
  const {tab} = await panel.openDesk();

  expect(await loadedScriptKb(tab.page)).toSatisfy(
    (size: number) => size > 0 && size < SCRIPT_BUDGET_KB,
  );
});
