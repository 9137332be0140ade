import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const IBAN = 'TR33 0006 1005 1978 6457 8413 26';

it('sets a new business up from the card on Customers', async () => {
  const app = await launchApp();
  await app.press('Set up your business');
  await app.fill('Business name', 'Kaya Tesisat');
  await app.press('Country');
  await app.fill('Search', 'turkiye');
  await app.press('Türkiye');
  await app.press('15 days');
  await app.fill('IBAN', IBAN);

  await app.press('Save');

  await app.see('Your business is set up');
  expect((await app.savedBook()).settings).toMatchObject({
    businessName: 'Kaya Tesisat',
    country: 'TR',
    currency: '₺',
    paymentTermDays: 15,
    iban: IBAN,
  });
});

it('finds Türkiye by the name Turkey', async () => {
  const app = await launchApp();
  await app.press('Set up your business');
  await app.press('Country');

  await app.fill('Search', 'Turkey');

  await app.see('Türkiye');
});

it('takes the card away when it is put off', async () => {
  const app = await launchApp();

  await app.press('Not now');

  await app.see('You can set up your business in Settings');
  expect(app.queryByText('Set up your business')).toBeNull();
});
