import {officeAndVan} from '@ustapad/dev/client/officeAndVan';
import {enterCustomer, enterJob} from '@ustapad/dev/client/testEntries';
import {beforeEach, describe, expect, it} from 'vitest';

import {addDays, instantAt} from '../../../domain/values/days';
import {dayList, dayTotals} from '../../../domain/visits/dayList';
import {setAppointment} from '../customers/customers';
import {deleteRecord, restoreRecord} from '../deletion/deletion';
import {moveVisits, orderStops} from './arrangeVisits';
import {closeVisit, finishVisit, reopenVisit} from './closeVisit';
import {saveRegularJob} from './regularJobs';

const WINDOWS = {
  description: 'Windows',
  price: 1500,
  every: 4,
  unit: 'weeks',
  time: null,
  note: null,
  status: 'active',
};

let office, van, later, meet, today, customerId, regularJobId;
beforeEach(async () => {
  ({office, van, later, meet} = await officeAndVan());
  today = van.shown.today;
  ({customerId, regularJobId} = await addHouse('Ali'));
  await meet();
});

const inDays = count => addDays(today, count);
const ledgerOn = phone => phone.shown.ledgers.get(customerId);
const visitOn = phone => ledgerOn(phone).visits[0];
const listOn = (phone, day = today) => dayList(phone.shown, day);
const namesOn = day => listOn(van, day).map(stop => stop.ledger.customer.name);
const finish = (phone, billing?) =>
  finishVisit(phone.account.db, visitOn(phone), today, billing);
const change = terms =>
  saveRegularJob(van.account.db, regularJobId, {
    ...WINDOWS,
    customerId,
    nextDay: today,
    ...terms,
  });

async function addHouse(name, nextDay = today) {
  later();
  const ids = {
    customerId: await enterCustomer(van, {name}),
    regularJobId: van.device.platform.newId(),
  };
  await saveRegularJob(van.account.db, ids.regularJobId, {
    ...WINDOWS,
    customerId: ids.customerId,
    nextDay,
  });
  return ids;
}

describe('a regular visit', () => {
  it('bills nothing until it is done', () => {
    expect(ledgerOn(van).balance).toBe(0);
  });

  it('is billed and rebooked when done', async () => {
    await finish(van);

    expect(ledgerOn(van)).toMatchObject({
      jobs: [{description: 'Windows', amount: 1500, dueDate: inDays(30)}],
      visits: [{day: inDays(28)}],
    });
  });

  it('takes another price for this once', async () => {
    await finish(van, {price: 2000, method: 'card'});

    expect(dayTotals(listOn(van))).toMatchObject({
      done: 1,
      billed: 2000,
      collected: 2000,
    });
    expect(visitOn(van).price).toBe(1500);
  });

  it('is billed once on a double tap', async () => {
    await Promise.all([finish(van), finish(van)]);

    expect(ledgerOn(van)).toMatchObject({
      balance: 1500,
      visits: [{day: inDays(28)}],
    });
  });

  it('is only rebooked when skipped', async () => {
    await closeVisit(van.account.db, visitOn(van), today);

    expect(listOn(van)).toMatchObject([
      {
        closed: {outcome: 'skipped'},
        ledger: {balance: 0, visits: [{day: inDays(28)}]},
      },
    ]);
  });

  it('is as before after Undo', async () => {
    const visit = visitOn(van);
    await finish(van, {method: 'cash'});

    await reopenVisit(van.account.db, visit);

    expect(ledgerOn(van)).toMatchObject({
      jobs: [],
      payments: [],
      visits: [visit],
    });
  });

  it('can be done again after Undo, without the undone payment', async () => {
    const visit = visitOn(van);
    await finish(van, {method: 'cash'});
    await reopenVisit(van.account.db, visit);

    await finish(van);
    await meet();

    expect(ledgerOn(office).balance).toBe(1500);
  });

  it('keeps its rhythm when it is moved', async () => {
    await moveVisits(van.account.db, [{...visitOn(van), day: inDays(2)}]);

    await finish(van);

    expect(visitOn(van).day).toBe(inDays(28));
  });

  it('is still due today after last time is ticked off on its own day', async () => {
    await change({nextDay: inDays(-28)});

    await finishVisit(van.account.db, visitOn(van), inDays(-28));

    expect(visitOn(van).day).toBe(today);
  });

  it('is not due again today when a missed one is made up today', async () => {
    await change({nextDay: inDays(-28)});

    await finish(van);

    expect(visitOn(van).day).toBe(inDays(28));
  });

  it('is rebooked after the day that it was moved to', async () => {
    await moveVisits(van.account.db, [{...visitOn(van), day: inDays(30)}]);

    await closeVisit(van.account.db, visitOn(van), inDays(30));

    expect(visitOn(van).day).toBe(inDays(56));
  });

  it('stays where it was moved to when a much earlier one is undone', async () => {
    const first = visitOn(van);
    await finish(van);
    await finish(van);
    await moveVisits(van.account.db, [{...visitOn(van), day: inDays(60)}]);

    await reopenVisit(van.account.db, first);

    expect(visitOn(van).day).toBe(inDays(60));
  });

  it('is not missed during a pause', async () => {
    await change({status: 'paused', nextDay: inDays(-30)});

    await change({status: 'active', nextDay: inDays(-30)});

    expect(visitOn(van).day).toBe(inDays(26));
  });

  it('goes with its customer, and comes back with them', async () => {
    await deleteRecord(van.account.db, 'customers', customerId);
    expect(listOn(van)).toEqual([]);

    await restoreRecord(van.account.db, 'customers', customerId);

    expect(namesOn(today)).toEqual(['Ali']);
  });
});

describe('two offline phones', () => {
  it('bill a visit once and record one payment, even if one had moved it', async () => {
    await finish(van, {method: 'cash'});
    later();
    await moveVisits(office.account.db, [{...visitOn(office), day: inDays(1)}]);
    await finish(office, {method: 'cash'});

    await meet();

    expect(ledgerOn(office)).toMatchObject({
      jobs: [{amount: 1500}],
      payments: [{amount: 1500}],
      visits: [{day: inDays(28)}],
    });
  });

  it('keep apart two one-off visits that each booked for one customer', async () => {
    for (const phone of [van, office]) {
      later();
      await setAppointment(
        phone.account.db,
        customerId,
        instantAt(inDays(-1), '09:00'),
      );
      await closeVisit(phone.account.db, visitOn(phone), today);
    }

    await meet();

    expect(ledgerOn(office).closedVisits).toHaveLength(2);
  });

  it('keep a typed price over a later plain tick', async () => {
    await finish(van, {price: 2000});
    later();
    await finish(office);

    await meet();

    expect(ledgerOn(office).balance).toBe(2000);
  });

  it('do not reopen a done visit by moving it', async () => {
    await finish(van);
    later();
    await moveVisits(office.account.db, [{...visitOn(office), day: inDays(1)}]);

    await meet();

    expect(visitOn(office).day).toBe(inDays(28));
  });

  it('keep the bill when one skips what the other did', async () => {
    await finish(van);
    later();
    await closeVisit(office.account.db, visitOn(office), today);

    await meet();

    expect(listOn(office)).toMatchObject([
      {closed: {outcome: 'done', billed: 1500}},
    ]);
  });
});

describe("a day's list", () => {
  it('begins with the missed visits, also once they are done', async () => {
    await addHouse('Oya', inDays(-3));

    await finishVisit(van.account.db, listOn(van)[0].visit, today);

    expect(namesOn(today)).toEqual(['Oya', 'Ali']);
  });

  it('keeps the order of its stops next time', async () => {
    const oya = await addHouse('Oya');
    await orderStops(van.account.db, [oya.customerId, customerId]);

    for (const {visit} of listOn(van))
      await finishVisit(van.account.db, visit, today);

    expect(namesOn(inDays(28))).toEqual(['Oya', 'Ali']);
  });

  it('drops a past one-off visit once a job is billed for it', async () => {
    const oya = await enterCustomer(van, {name: 'Oya'});
    await setAppointment(van.account.db, oya, instantAt(inDays(-2), '09:00'));
    expect(namesOn(today)).toEqual(['Oya', 'Ali']);

    await enterJob(van, {customerId: oya, date: inDays(-2)});

    expect(namesOn(today)).toEqual(['Ali']);
  });
});
