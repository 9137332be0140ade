import {progressOfPlans} from '@ustapad/core/domain/installments/planProgress';
import {describe, expect, it, onTestFinished} from 'vitest';

import {createStandInDevice} from '../client/standInDevice';
import {TestPhone} from '../client/TestPhone';
import {restoredFrom} from '../faults/databaseFaults';
import {startPostgresServer} from '../server/postgresServer';
import {hasPostgres} from '../server/testDatabase';
import {RELEASE_1_LOGIN, release1Disk, release1Dump} from './release1';

function upgradedPhone(apiUrl = '') {
  const device = createStandInDevice({apiUrl}, release1Disk());
  device.setOnline(false);
  const phone = new TestPhone(device, RELEASE_1_LOGIN);
  onTestFinished(() => phone.client.stop());
  return phone;
}

const ledgersOn = phone => [...phone.shown.ledgers.values()];
const AFTER_THE_PHONES_WORK = [
  {customer: {name: 'Ayşe Demir'}, balance: 50_000},
];

describe('phone storage', () => {
  it('opens with every record', async () => {
    const phone = upgradedPhone();
    const stored = [...phone.device.disk.entries].filter(
      ([key]) => key.split('/')[1] === 'book',
    );

    await phone.client.start();

    const shown = stored.map(([key]) => {
      const [, , collection, id] = key.split('/');
      return phone.shown.records[collection].get(id);
    });
    expect(shown).toMatchObject(stored.map(([, json]) => JSON.parse(json)));
    expect(ledgersOn(phone)).toMatchObject(AFTER_THE_PHONES_WORK);
  });

  it('keeps a plan that names no jobs on the job it was made for', async () => {
    const phone = upgradedPhone();

    await phone.client.start();

    expect(progressOfPlans(ledgersOn(phone)[0], '2027-01-08')).toMatchObject([
      {jobs: [{description: 'Boiler'}], owed: 50_000},
    ]);
  });

  it('keeps its place when the app is killed during the upgrade', async () => {
    const phone = upgradedPhone();
    await phone.client.start();
    const {storage} = phone.account.db;
    const position = await storage.read('position');
    await storage.removeMany(['version']);

    const restarted = await phone.restart();
    onTestFinished(() => restarted.client.stop());

    expect(position.cursors.jobs).toBeGreaterThan(0);
    expect(await restarted.account.db.storage.read('position')).toEqual(
      position,
    );
  });
});

describe.skipIf(!hasPostgres)('the database', () => {
  async function upgradedServer() {
    const database = await restoredFrom(release1Dump());
    const server = await startPostgresServer(database.url);
    onTestFinished(() => server.close());
    return server;
  }

  async function newPhone({url}) {
    const phone = await TestPhone.signIn({apiUrl: url}, RELEASE_1_LOGIN);
    onTestFinished(() => phone.client.stop());
    return phone;
  }

  it('gives a new phone the whole book, with its photo', async () => {
    const phone = await newPhone(await upgradedServer());

    const [ledger] = ledgersOn(phone);
    expect(ledger).toMatchObject({
      balance: 60_000,
      payments: [{receiptNo: 1}],
      installments: [{seq: 1}, {seq: 2}, {seq: 3}],
    });
    expect(phone.shown.settings).toMatchObject({
      currency: '₺',
      iban: 'TR33 0006 1005 1978 6457 8413 26',
    });
    expect(
      await phone.account.photos.uri(ledger.jobs[0].photoKeys[0]),
    ).toContain('image/jpeg');
  });

  it('takes what an upgraded phone had not sent', async () => {
    const server = await upgradedServer();
    const van = upgradedPhone(server.url);
    van.device.setOnline(true);

    await van.client.signIn(RELEASE_1_LOGIN);
    await van.sync();

    expect(ledgersOn(await newPhone(server))).toMatchObject(
      AFTER_THE_PHONES_WORK,
    );
  });
});
