import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, describe, expect, it} from 'vitest';

import {READY_TEMPLATE_IDS} from '../../domain/messages/templates';
import {useTemplateForm} from './useTemplateForm';

let phone;
beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  await enterCustomer(phone, {name: 'Ayşe'}, 30_000);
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
