import {anActivity, aRegularJob} from '@ustapad/dev/builders/records';
import {
  enterCustomer,
  enterPayment,
  rename,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {beforeEach, describe, expect, it} from 'vitest';

import {
  saveCustomer,
  setAppointment,
} from '../data/actions/customers/customers';
import {mergeCustomers} from '../data/actions/customers/mergeCustomers';
import {savePayment} from '../data/actions/ledger/entries';
import {moveVisits} from '../data/actions/visits/arrangeVisits';
import {saveRegularJob} from '../data/actions/visits/regularJobs';
import {instantAt} from '../domain/values/days';
import {describeActivity} from './activityText';
import {formatterFor} from './format';
import {translatorFor} from './i18n';

let van, db, customerId;
beforeEach(async () => {
  van = await (await startTeam()).addPhone();
  ({db} = van.account);
  customerId = await enterCustomer(van, {name: 'Ali', phone: '0532 111'});
});

function textOf(line, language = 'en') {
  const format = formatterFor({language, country: 'US', currency: '$'});
  return describeActivity(line, van.shown, translatorFor(language), format);
}

async function lastLine(language) {
  const [line] = await db.feed.newestFirst();
  return textOf(line, language);
}

describe('an appointment', () => {
  beforeEach(() =>
    setAppointment(db, customerId, instantAt('2030-03-04', '10:00'), 'Boiler'),
  );

  it('is booked with its time and purpose', async () => {
    expect(await lastLine()).toMatchObject({
      event: 'Appointment booked',
      details: [expect.stringMatching(/^Mar 4, 2030.*10:00/), 'Boiler'],
    });
  });

  it("is moved from the day's list", async () => {
    const [visit] = van.shown.ledgers.get(customerId).visits;

    await moveVisits(db, [{...visit, day: '2030-03-06'}]);

    expect(await lastLine()).toMatchObject({
      event: 'Appointment moved',
      details: [expect.stringMatching(/^Mar 4.* → Mar 6/)],
    });
  });

  it('is cancelled with the time that it had', async () => {
    await setAppointment(db, customerId, null);

    expect(await lastLine()).toMatchObject({
      event: 'Appointment cancelled',
      details: [expect.stringMatching(/^Mar 4/), 'Boiler'],
    });
  });
});

it('gives a moved regular visit both days', async () => {
  await saveRegularJob(db, van.device.platform.newId(), {
    ...aRegularJob({customerId}),
    nextDay: '2030-03-04',
  });
  const [visit] = van.shown.ledgers.get(customerId).visits;

  await moveVisits(db, [{...visit, day: '2030-03-06'}]);

  expect(await lastLine()).toMatchObject({
    event: 'Visit moved',
    details: ['Mar 4, 2030 → Mar 6, 2030'],
  });
});

it('gives a rename both names', async () => {
  await rename(van, customerId, 'Ali Veli');

  expect(await lastLine()).toMatchObject({
    event: 'Customer renamed',
    details: ['Ali → Ali Veli'],
  });
});

it('names each field when several change', async () => {
  await saveCustomer(db, customerId, {name: 'Veli', phone: null});

  expect(await lastLine()).toMatchObject({
    event: 'Customer edited',
    details: ['Name: Ali → Veli', 'Phone: 0532 111 → None'],
  });
});

it('says only that notes changed when the change is far into them', async () => {
  const notes = 'Gate code 1234. '.repeat(100);
  await saveCustomer(db, customerId, {name: 'Ali', notes});

  await saveCustomer(db, customerId, {name: 'Ali', notes: `${notes}Dog.`});

  expect((await lastLine()).details).toEqual(['Notes changed']);
});

it('names whom a customer was merged into', async () => {
  await mergeCustomers(db, customerId, await enterCustomer(van));

  expect(await lastLine()).toMatchObject({
    event: 'Merged into another customer',
    details: ['Ali'],
  });
});

it('words a change in the language of whoever reads it', async () => {
  const id = await enterPayment(van, {customerId, method: 'cash'});

  await savePayment(db, id, {
    ...van.shown.records.payments.get(id),
    method: 'card',
  });

  expect((await lastLine('tr')).details).toEqual(['Ödeme şekli: Nakit → Kart']);
});

it('gives the date of a payment entered for another day', async () => {
  await enterPayment(van, {customerId, date: '2020-05-01'});

  expect((await lastLine()).details).toEqual(['Dated May 1, 2020']);
});

it.each([
  ['payment', 'paid'],
  ['write_off', 'muted'],
])('shows a %s as %s', async (kind, tone) => {
  await enterPayment(van, {customerId, kind});

  expect((await lastLine()).tone).toBe(tone);
});

it('reads a line that release 1 stored', async () => {
  const line = anActivity({
    type: 'customer_edited',
    customerId,
    summary: 'Ali',
    at: '2099-01-01T00:00:00.000Z',
  });
  const record = {...line, changes: undefined, deviceName: undefined};
  await db.storage.exclusively(() =>
    db.storeRecords([{collection: 'activities', record}]),
  );

  expect(await lastLine()).toMatchObject({
    event: 'Customer edited',
    details: [],
  });
});

it('leaves out a field that only a later release knows', () => {
  const changes = [{field: 'birthday', before: null, after: '1980-01-01'}];

  expect(textOf(anActivity({summary: '', changes})).details).toEqual([]);
});
