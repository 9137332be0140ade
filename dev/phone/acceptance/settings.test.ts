import {aCustomer, aJob} from '../../builders/records';
import {launchApp} from '../harness/launchApp';

const ada = aCustomer({name: 'Ada Brook'});
const book = {
  customers: [ada],
  jobs: [aJob({customerId: ada.id, date: '2026-02-03', amount: 125_050})],
};

it('11. Backup and replace: a deleted customer is back, and stays after a sync on both devices', async () => {
  const app = await launchApp({book});
  const {files} = app.services;
  await app.press('Settings');
  await app.press('Make a backup');
  await app.press('Save backup');
  await app.see('Backup saved');
  await app.press('Back');
  await app.press('Customers');
  await app.press(/Ada Brook/);
  await app.press('Edit customer');
  await app.press('Delete customer');
  await app.press('Delete');
  await app.see('No customers yet');
  const second = await launchApp({login: app.login});
  await second.see('No customers yet');

  files.toPick = {name: 'backup.json', bytes: Buffer.from(files.saved[0].text)};
  await app.press('Settings');
  await app.press('Restore a backup');
  await app.press('Choose a backup file');
  await app.press('Replace');
  await app.fill('Type REPLACE to confirm', 'REPLACE');
  await app.press('Restore');
  await app.press('See customers');

  for (const phone of [second, app]) {
    await phone.see('Ada Brook');
    await phone.see('Synced');
    await phone.see('$1,250.50');
  }
});

it('12. Language: switching to Turkish changes labels, dates and numbers at once', async () => {
  const app = await launchApp({book});
  await app.press('Settings');

  await app.press('Language');
  await app.press('Türkçe');

  await app.see('Gruplar ve etiketler');
  await app.press('Müşteriler');
  await app.see('$1.250,50');
  await app.press(/Ada Brook/);
  await app.see(/3 Şub 2026/);
});
