import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  balanceOn,
  enterCustomer,
  enterPayment,
  namesOn,
  rename,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {backupTextOf} from '@ustapad/dev/documents/testBackups';
import {fileOf} from '@ustapad/dev/documents/testFiles';
import {act} from 'react';
import {beforeEach, describe, expect, it} from 'vitest';

import {deleteRecord} from '../../../data/actions/deletion/deletion';
import {useRestore} from './useRestore';

let phone, customerId;
beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  customerId = await enterCustomer(phone, {name: 'Ayşe'}, 30_000);
});

describe('the restore flow', () => {
  async function previewOfReplace() {
    const text = await backupTextOf(phone);
    await deleteRecord(phone.account.db, 'customers', customerId);
    const flow = await renderHook(phone, useRestore);
    await act(() => flow.current.open(fileOf(Buffer.from(text))));
    await act(async () => flow.current.setMode('replace'));
    return flow;
  }

  it('says why a file is refused', async () => {
    const flow = await renderHook(phone, useRestore);

    await act(() => flow.current.open(fileOf(Buffer.from('name;balance'))));

    expect(flow.current).toMatchObject({
      step: 'choose',
      failure: expect.stringContaining('not an Ustapad backup'),
    });
  });

  it('words what the file holds and what will change', async () => {
    const flow = await previewOfReplace();

    expect(flow.current.preview.rows[0]).toMatchObject({
      label: 'Customers',
      holds: '1 in the backup',
      outcomes: [{text: '1 to add'}],
    });
  });

  it('does not replace before the word is typed', async () => {
    const flow = await previewOfReplace();

    await act(flow.current.restore);

    expect(namesOn(phone)).toEqual([]);
  });

  it('replaces once the word is typed, in any case', async () => {
    const flow = await previewOfReplace();
    await act(async () => flow.current.setConfirmation('Replace '));

    await act(flow.current.restore);

    expect(flow.current.step).toBe('done');
    expect(namesOn(phone)).toEqual(['Ayşe']);
  });
});

describe('a book that changes after the preview', () => {
  async function confirmAfter(change, mode = 'replace') {
    const text = await backupTextOf(phone);
    await rename(phone, customerId, 'Ayşe Er');
    const flow = await renderHook(phone, useRestore);
    await act(() => flow.current.open(fileOf(Buffer.from(text))));
    await act(async () => flow.current.setMode(mode));
    await change();
    await confirm(flow);
    return flow;
  }

  async function confirm(flow) {
    await act(async () => flow.current.setConfirmation('REPLACE'));
    await act(flow.current.restore);
  }

  const pay = () => enterPayment(phone, {customerId, amount: 10_000});

  it('keeps a payment that the preview did not list', async () => {
    await confirmAfter(pay);

    expect(balanceOn(phone, customerId)).toBe(20_000);
  });

  it('keeps a further edit of a record that the preview counted', async () => {
    await confirmAfter(() => rename(phone, customerId, 'Ayşe Su'));

    expect(namesOn(phone)).toEqual(['Ayşe Su']);
  });

  it('leaves no restore for the next start to finish', async () => {
    await confirmAfter(pay);

    expect(await phone.account.db.storage.keys('restore/')).toEqual([]);
  });

  it('asks for the word again', async () => {
    const flow = await confirmAfter(pay);

    expect(flow.current).toMatchObject({
      canRestore: false,
      failure: expect.stringContaining('Your book has just changed'),
    });
  });

  it('is replaced once the new preview is confirmed', async () => {
    const flow = await confirmAfter(pay);

    await confirm(flow);

    expect(balanceOn(phone, customerId)).toBe(30_000);
  });

  it('is merged without a second question', async () => {
    const flow = await confirmAfter(pay, 'merge');

    expect(flow.current.step).toBe('done');
  });
});
