import {deleteRecord} from '@ustapad/core/data/actions/deletion';
import {makeBackup} from '@ustapad/core/data/restore/backup';
import {READY_TEMPLATE_IDS} from '@ustapad/core/domain/templates';
import {useTemplateForm} from '@ustapad/core/forms/useTemplateForm';
import {useBackup} from '@ustapad/core/hooks/useBackup';
import {useReceipt} from '@ustapad/core/hooks/useDocuments';
import {useRestore} from '@ustapad/core/hooks/useRestore';
import {act} from 'react';
import {beforeEach, describe, expect, it} from 'vitest';

import {renderHook} from '../client/renderHook';
import {
  enterCustomer,
  enterPayment,
  goOffline,
  namesOn,
} from '../client/testEntries';
import {startTeam} from '../client/testTeam';

let phone, customerId;
beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  customerId = await enterCustomer(phone, {name: 'Ayşe'}, 30_000);
});

describe('asking for a receipt', () => {
  async function receiptFor(fields = {}) {
    const paymentId = await enterPayment(phone, {customerId, ...fields});
    return (await renderHook(phone, useReceipt)).current(paymentId);
  }

  it('numbers it online', async () => {
    expect(await receiptFor()).toMatchObject({
      isNumbered: true,
      fileName: 'receipt-1-ayse.pdf',
    });
  });

  it('still makes it offline', async () => {
    goOffline(phone);

    expect(await receiptFor()).toMatchObject({isNumbered: false});
  });

  it('is refused for a write-off', async () => {
    await expect(receiptFor({kind: 'write_off'})).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('the template form', () => {
  async function formWith(body) {
    const editor = await renderHook(phone, () =>
      useTemplateForm(READY_TEMPLATE_IDS.gentle),
    );
    await act(async () => editor.current.form.setValue('body', body));
    return editor;
  }

  it('saves an edit to a ready-made template under its own id', async () => {
    const editor = await formWith('Hi {name}');

    await act(editor.current.submit);

    expect(phone.shown.storedTemplates).toMatchObject([
      {
        id: READY_TEMPLATE_IDS.gentle,
        name: 'Gentle reminder',
        body: 'Hi {name}',
      },
    ]);
  });

  it('names an unknown placeholder beside the message', async () => {
    const editor = await formWith('Hi {surname}');

    await act(editor.current.submit);

    expect(editor.current.form.getFieldState('body').error.message).toContain(
      '{surname}',
    );
  });

  it('puts a placeholder in place of the selection, with the cursor after it', async () => {
    const editor = await formWith('Hi you, thanks');

    const cursor = await act(async () =>
      editor.current.insertPlaceholder('name', {start: 3, end: 6}),
    );

    expect(editor.current.form.getValues('body')).toBe('Hi {name}, thanks');
    expect(cursor).toBe('Hi {name}'.length);
  });

  it('previews what is typed for a real customer', async () => {
    const editor = await formWith('{name} owes {balance}');

    expect(editor.current.preview.text).toBe('Ayşe owes $300.00');
  });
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

describe('the restore flow', () => {
  async function previewOfReplace() {
    const {text} = await makeBackup(phone.account);
    await deleteRecord(phone.account.book, 'customers', customerId);
    const flow = await renderHook(phone, useRestore);
    await act(() => flow.current.open(Buffer.from(text)));
    await act(async () => flow.current.setMode('replace'));
    return flow;
  }

  it('says why a file is refused', async () => {
    const flow = await renderHook(phone, useRestore);

    await act(() => flow.current.open(Buffer.from('name;balance')));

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
