import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {expect, it} from 'vitest';

import {updateSettings} from '../../data/actions/settings/settings';
import {formatterFor} from '../../i18n/format';
import {useCountryChoice} from './useCountryChoice';
import {useSetUpForm} from './useSetUpForm';

/** On a phone in the United States. */
async function openSetUp(stored = {}) {
  const phone = await (await startTeam()).addPhone();
  await updateSettings(phone.account.db, stored);
  const editor = await renderHook(phone, () => {
    const setUp = useSetUpForm();
    return {...setUp, ...useCountryChoice(setUp.form.control)};
  });
  return {
    phone,
    editor,
    choose: country => act(async () => editor.current.choose(country)),
    type: (name, text) =>
      act(async () =>
        editor.current.form.setValue(name, text, {shouldDirty: true}),
      ),
    errorOf: name => editor.current.form.getFieldState(name).error?.message,
    async save() {
      await act(() => editor.current.submit());
      return phone.shown.settings;
    },
  };
}

it('changes the currency with the country', async () => {
  const {choose, save} = await openSetUp();

  await choose('TR');

  expect(await save()).toMatchObject({country: 'TR', currency: '₺'});
});

it('keeps a foreign currency when the country changes', async () => {
  const {choose, save} = await openSetUp({currency: '€'});

  await choose('TR');

  expect(await save()).toMatchObject({country: 'TR', currency: '€'});
});

it('leaves amounts as they are under a currency that has no cents', async () => {
  const {phone, choose, save} = await openSetUp();
  const customerId = await act(() => enterCustomer(phone, {}, 125_050));

  await choose('JP');
  const {money} = formatterFor(await save());

  expect(money(phone.shown.ledgers.get(customerId).balance)).toBe('¥1,250.50');
});

it.each(['123', 'TL1', '١٢', '-', '.', '<b>'])(
  'refuses the currency %s',
  async typed => {
    const {type, save, errorOf} = await openSetUp();

    await type('currency', typed);
    await save();

    expect(errorOf('currency')).toMatch(/symbol or letters/);
  },
);

it.each(['TL', 'R$', 'Rs.', 'S/', 'руб', 'د.إ'])(
  'takes the currency %s',
  async typed => {
    const {type, save} = await openSetUp();

    await type('currency', typed);

    expect((await save()).currency).toBe(typed);
  },
);

it('lets digits that were stored as a currency earlier stay', async () => {
  const {type, save} = await openSetUp({currency: '123'});

  await type('businessName', 'Kaya');

  expect(await save()).toMatchObject({businessName: 'Kaya', currency: '123'});
});

it('checks the payment details of the chosen country', async () => {
  const {choose, type, save, errorOf} = await openSetUp();

  await choose('TR');
  await type('iban', 'TR12');
  await save();

  expect(errorOf('iban')).toMatch(/not a valid IBAN/);
});

it('is not held up by a detail that was half typed for another country', async () => {
  const {choose, type, save} = await openSetUp({country: 'TR'});
  await type('iban', 'TR12');

  await choose('GB');

  expect(await save()).toMatchObject({country: 'GB', iban: null});
});

it("offers the account's own payment term among the usual ones", async () => {
  const {editor} = await openSetUp({paymentTermDays: 21});

  expect(editor.current.terms).toContainEqual({value: '21', label: '21 days'});
});
