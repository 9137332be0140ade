import {randomUUID} from 'node:crypto';

import {aCustomer, aPayment, aTag} from '@ustapad/dev/builders/records';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {beforeEach, expect, it} from 'vitest';

const [CREATED, EARLIER, LATER] = [1, 2, 3].map(
  day => `2027-03-0${day}T10:00:00.000Z`,
);

const edited = (record, field, value, updatedAt) => ({
  ...record,
  [field]: value,
  updatedAt,
  stamps: {rest: CREATED, [field]: updatedAt},
});

describeOnBothStores('a sender', {}, server => {
  const sender = randomUUID();
  const customer = aCustomer({updatedAt: CREATED});
  let phone;
  beforeEach(async () => {
    phone = await server.register();
  });

  const send = (collection, record) =>
    phone.call('POST /sync', {changes: [{collection, record}], sender});

  async function pulledBy(puller) {
    const {body} = await phone.call(`GET /sync?sender=${puller}`);
    return body.changes.map(change => change.record);
  }

  it('does not get its new record back', async () => {
    await send('tags', aTag());

    expect(await pulledBy(sender)).toEqual([]);
  });

  it('does not get its edit back', async () => {
    await phone.push('customers', customer);

    await send('customers', edited(customer, 'name', 'Cem', LATER));

    expect(await pulledBy(sender)).toEqual([]);
  });

  it('hides nothing from another sender, or from a pull that names none', async () => {
    await send('tags', aTag());

    expect(await pulledBy(randomUUID())).toHaveLength(1);
    expect(await phone.records()).toHaveLength(1);
  });

  it("gets back an edit that was merged with another device's", async () => {
    await phone.push('customers', edited(customer, 'notes', 'Dog', EARLIER));

    await send('customers', edited(customer, 'name', 'Cem', LATER));

    expect(await pulledBy(sender)).toMatchObject([{name: 'Cem', notes: 'Dog'}]);
  });

  it('gets its record once another device has edited it', async () => {
    await send('customers', customer);

    await phone.push('customers', edited(customer, 'name', 'Cem', LATER));

    expect(await pulledBy(sender)).toMatchObject([{name: 'Cem'}]);
  });

  it('gets back a record that the server filled in', async () => {
    await send('payments', aPayment({kind: undefined}));

    expect(await pulledBy(sender)).toMatchObject([{kind: 'payment'}]);
  });

  it('gets its payment once that is numbered', async () => {
    const payment = aPayment();
    await send('payments', payment);

    await phone.receiptNoFor(payment.id);

    expect(await pulledBy(sender)).toMatchObject([{receiptNo: 1}]);
  });

  it('is woken by its own payment if the number on it was taken', async () => {
    await phone.push('payments', aPayment({receiptNo: 7}));

    const {body} = await server.pullDuring(
      phone,
      () => send('payments', aPayment({receiptNo: 7})),
      sender,
    );

    expect(body.changes).toMatchObject([{record: {receiptNo: null}}]);
  });

  it('keeps waiting through its own push', async () => {
    async function pushOwnThenOther() {
      await send('tags', aTag());
      await phone.push('tags', aTag({name: 'Other'}));
    }

    const {body} = await server.pullDuring(phone, pushOwnThenOther, sender);

    expect(body.changes).toMatchObject([{record: {name: 'Other'}}]);
  });
});
