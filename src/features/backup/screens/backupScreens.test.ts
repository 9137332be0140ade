import {waitFor} from '@testing-library/react-native';
import {aCustomer} from '@ustapad/dev/builders/records';
import {launchSettings} from '@ustapad/dev/phone/harness/launchSettings';

const book = {customers: [aCustomer({name: 'Ada Brook'})]};

async function shareBackup() {
  const app = await launchSettings('Make a backup', {book});
  const {shared} = app.services.files;
  await app.press('Share backup');
  await waitFor(() => expect(shared).toHaveLength(1));
  return shared[0].text;
}

/** On a new account, with this file about to be picked. */
function launchRestore(text) {
  return launchSettings('Restore a backup', {
    prepare: ({files}) =>
      (files.toPick = {name: 'backup.json', bytes: Buffer.from(text)}),
  });
}

describe('a backup', () => {
  it('goes to the share sheet with the book in it', async () => {
    expect(await shareBackup()).toContain('Ada Brook');
  });

  it('says that it holds no photos', async () => {
    const app = await launchSettings('Make a backup');

    await app.see(/names your photos but does not hold them/);
  });

  it('says so when the file cannot be written', async () => {
    const app = await launchSettings('Make a backup');
    app.services.files.failure = new Error('The disk is full');

    await app.press('Save backup');

    await app.see(/Something went wrong/);
  });
});

describe('restoring', () => {
  it('merges a backup into a new account', async () => {
    const app = await launchRestore(await shareBackup());
    await app.press('Choose a backup file');
    await app.see('1 to add');

    await app.press('Restore');

    await app.press('See customers');
    await app.see('Ada Brook');
  });

  it('does not replace until the word is typed', async () => {
    const app = await launchRestore(await shareBackup());
    await app.press('Choose a backup file');

    await app.press('Replace');
    await app.fill('Type REPLACE to confirm', 'yes');

    expect(app.getByRole('button', {name: 'Restore'})).toBeDisabled();
  });

  it('names the cause when the file is not a backup', async () => {
    const app = await launchRestore('{"recipes": []}');

    await app.press('Choose a backup file');

    await app.see(/not an Ustapad backup/);
  });

  it('cannot be left in mid-work', async () => {
    const app = await launchRestore(await shareBackup());
    await app.server.setConditions({delayMs: 20_000});
    await app.press('Choose a backup file');
    await app.see(/comparing with your book/);

    await app.press('Back');

    await app.see('Please wait until this has finished.');
  });
});
