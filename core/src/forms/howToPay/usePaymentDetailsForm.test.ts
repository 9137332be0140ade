import {renderHook} from '@ustapad/dev/client/renderHook';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {expect, it} from 'vitest';

import {updateSettings} from '../../data/actions/settings/settings';
import {usePaymentDetailsForm} from './usePaymentDetailsForm';

async function submit(typed, stored = {}) {
  const phone = await (await startTeam()).addPhone();
  await updateSettings(phone.account.db, stored);
  const editor = await renderHook(phone, usePaymentDetailsForm);
  await act(async () => {
    for (const [name, text] of Object.entries(typed))
      editor.current.form.setValue(name, text, {shouldDirty: true});
    await editor.current.submit();
  });
  return {
    saved: phone.shown.settings,
    errorOf: name => editor.current.form.getFieldState(name).error?.message,
  };
}

it('saves an IBAN in capitals and groups of four', async () => {
  const {saved} = await submit({iban: ' tr330006100519786457841326 '});

  expect(saved.iban).toBe('TR33 0006 1005 1978 6457 8413 26');
});

it.each(['TR12 345', 'TR33 0006 1005 1978 6457 8413 27'])(
  'refuses the IBAN %s',
  async iban => {
    const {errorOf} = await submit({iban});

    expect(errorOf('iban')).toMatch(/not a valid IBAN/);
  },
);

it('lets text that was stored as an IBAN earlier stay', async () => {
  const {saved} = await submit(
    {accountHolder: 'J Carter'},
    {iban: '12-34-56 98765432'},
  );

  expect(saved).toMatchObject({
    accountHolder: 'J Carter',
    iban: '12-34-56 98765432',
  });
});

it('writes a sort code with dashes', async () => {
  const {saved} = await submit({
    sortCode: '123456',
    accountNumber: '9876 5432',
  });

  expect(saved).toMatchObject({
    sortCode: '12-34-56',
    accountNumber: '98765432',
  });
});

it('asks for the account number that goes with a sort code', async () => {
  const {errorOf} = await submit({sortCode: '12-34-56'});

  expect(errorOf('accountNumber')).toBeDefined();
});

it('refuses a UPI id without its bank', async () => {
  const {errorOf} = await submit({upiId: '9876543210'});

  expect(errorOf('upiId')).toMatch(/name@bank/);
});
