import {renderHook} from '@ustapad/dev/client/renderHook';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, expect, it} from 'vitest';

import {useInlineLabelForm} from './useInlineLabelForm';

let phone;
beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
});

async function addTag(name) {
  let pickedId;
  const editor = await renderHook(phone, () =>
    useInlineLabelForm('tags', id => (pickedId = id)),
  );
  await act(async () => editor.current.form.setValue('name', name));
  await act(editor.current.submit);
  return pickedId;
}

it('creates a tag with a new name, and picks it', async () => {
  const id = await addTag('VIP');

  expect(phone.shown.tags).toMatchObject([{id, name: 'VIP'}]);
});

it('picks the existing tag when its name is typed again', async () => {
  await addTag('VIP');

  const id = await addTag(' vip ');

  expect(phone.shown.tags).toMatchObject([{id, name: 'VIP'}]);
});
