import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, describe, expect, it} from 'vitest';

import {useBackup} from './useBackup';

let phone;
beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  await enterCustomer(phone, {name: 'Ayşe'}, 30_000);
});

describe('the backup flow', () => {
  it('delivers one file for a double tap', async () => {
    const flow = await renderHook(phone, useBackup);
    const files = [];
    const tap = () => flow.current.make(file => files.push(file));

    await act(() => Promise.all([tap(), tap()]));

    expect(files).toMatchObject([
      {name: `ustapad-backup-${phone.shown.today}.json`},
    ]);
  });
});
