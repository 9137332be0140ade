import {aCustomer} from '@ustapad/dev/builders/records';
import {aWorkbook, inWindows1254} from '@ustapad/dev/builders/spreadsheets';
import {launchSettings} from '@ustapad/dev/phone/harness/launchSettings';

async function pick(bytes) {
  const app = await launchSettings('Import a spreadsheet');
  app.services.files.toPick = {name: 'customers', bytes};
  await app.press('Choose a file');
  return app;
}

async function paste(text, book) {
  const app = await launchSettings('Import a spreadsheet', {book});
  await app.fill('Or paste or type it', text);
  await app.press('See the preview');
  return app;
}

it("brings in a workbook's customers with their balances", async () => {
  const app = await pick(
    aWorkbook({
      Debts: [
        ['Name', 'Balance'],
        ['Ada Brook', 1200],
      ],
    }),
  );

  await app.press('Import 1 customer');

  await app.press('See customers');
  await app.see('Ada Brook');
  await app.see('$1,200.00');
});

it("previews Turkish Excel's CSV with its total", async () => {
  const app = await pick(
    inWindows1254('Adı Soyadı;Bakiye\nAyşe Işık;1.250,50\nGül Çağ;-75,00'),
  );

  await app.see('Ayşe Işık');
  await app.see('$1,175.50');
});

it('gives the reason for a row that is held back', async () => {
  const app = await paste('Name\tBalance\nAda\t12\nBen\task him');

  await app.press('1 row held back');

  await app.see('“ask him” cannot be read as an amount.');
});

it('asks what 1.250 means when its column does not say', async () => {
  const app = await paste('Name; Balance\nAda; 1.250');

  await app.press('Thousands: 1250');
  await app.press('See the preview');

  await app.see('$1,250.00');
});

it('follows a corrected column', async () => {
  const app = await paste('Name\tBalance\nAda\t40');
  await app.press('Columns');

  await app.press('B · Balance');
  await app.press(/^Credit balance/);

  await app.press('See the preview');
  await app.see('-$40.00');
});

it('has nothing to import when everyone is on file', async () => {
  const app = await paste('Name\tBalance\nAda\t40', {
    customers: [aCustomer({name: 'Ada'})],
  });

  await app.see('There is nobody new to add.');
});

it('undoes an import', async () => {
  const app = await paste('Name\tBalance\nAda\t40');
  await app.press('Import 1 customer');

  await app.press('Undo the import');
  await app.press('Remove');

  await app.see('Import undone: 1 customer removed');
});

it('refuses a file over the limit', async () => {
  const app = await pick(new Uint8Array(11 * 1024 * 1024));

  await app.see(/A list can be 10 MB at most/);
});

it('asks before Back throws a typed list away', async () => {
  const app = await launchSettings('Import a spreadsheet');
  await app.fill('Or paste or type it', 'Ada; 40');

  await app.press('Back');

  await app.see('Leave without importing?');
});

it('asks once whether a due date begins with its day or its month', async () => {
  const app = await paste('Name;Balance;Due date\nAda;40;03/04/2027');

  await app.press(/^The day/);
  await app.press('See the preview');

  await app.see('Due Apr 3, 2027');
});

it('shows in the preview what each column became', async () => {
  const app = await paste('Name;Contact\nAda;202 555 0101');

  await app.see('B · Contact → Phone');
});
