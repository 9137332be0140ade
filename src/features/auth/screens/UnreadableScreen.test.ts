import {waitFor} from '@testing-library/react-native';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

async function launchWithDamagedBook() {
  const app = await launchApp();
  const {entries} = app.device.disk;
  const {account} = JSON.parse(entries.get('session'));
  entries.set(`${account.id}/book/jobs/1`, '{"description":"Boiler');
  return app.restart();
}

it('saves a book that will not open to a file', async () => {
  const app = await launchWithDamagedBook();

  await app.press('Save the book to a file');

  await waitFor(() =>
    expect(app.services.files.saved[0].text).toContain('Boiler'),
  );
});

it('shares the log of why the book will not open', async () => {
  const app = await launchWithDamagedBook();

  await app.press('Share the error log');

  await waitFor(() =>
    expect(app.services.files.shared[0].text).toContain('opening: '),
  );
});
