import {renderHook} from '@ustapad/dev/client/renderHook';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import * as v from 'valibot';
import {expect, it} from 'vitest';

import {AppError} from '../data/AppError';
import {useSavingForm} from './useSavingForm';

async function logAfterSaveFailsWith(error) {
  const phone = await (await startTeam()).addPhone();
  const form = await renderHook(phone, () =>
    useSavingForm({
      defaultValues: {},
      schema: () => v.object({}),
      save: () => Promise.reject(error),
    }),
  );
  await act(() => form.current.submit());
  return phone.client.errorLog.toText();
}

it('records an unexpected failure of a save in the error log', async () => {
  expect(await logAfterSaveFailsWith(new TypeError())).toContain(
    'action: TypeError',
  );
});

it('keeps an ordinary refusal out of the error log', async () => {
  expect(await logAfterSaveFailsWith(new AppError('record_limit'))).toContain(
    'Errors recorded: 0',
  );
});
