import {aCustomer, aPayment} from '@ustapad/dev/builders/records';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {beforeEach, expect, it} from 'vitest';

const year = number => `${number}-01-01T00:00:00.000Z`;
const customer = aCustomer({name: 'Ayşe', updatedAt: year(2020)});

const edited = (field, value, when) => ({
  ...customer,
  [field]: value,
  updatedAt: year(when),
  stamps: {rest: year(2020), [field]: year(when)},
});

describeOnBothStores('the merge of a push', {}, server => {
  let phone;
  beforeEach(async () => {
    phone = await server.register();
  });

  it('takes an earlier edit to another field', async () => {
    await phone.push('customers', edited('name', 'Ayşe Kaya', 2022));

    await phone.push(
      'customers',
      edited('nextAppointmentAt', year(2028), 2021),
    );

    expect(await phone.records()).toMatchObject([
      {
        name: 'Ayşe Kaya',
        nextAppointmentAt: year(2028),
        updatedAt: year(2022),
        stamps: {
          rest: year(2020),
          name: year(2022),
          nextAppointmentAt: year(2021),
        },
      },
    ]);
  });

  it('changes nothing when it is repeated', async () => {
    await phone.push('customers', edited('name', 'Ayşe Kaya', 2022));
    const before = await phone.pull();

    await phone.push('customers', edited('name', 'Ayşe Kaya', 2022));

    expect(await phone.pull()).toEqual(before);
  });

  it('takes nothing from an earlier record without stamps', async () => {
    await phone.push('customers', edited('name', 'Ayşe Kaya', 2022));
    const before = await phone.pull();

    await phone.push('customers', {
      ...customer,
      notes: 'Dog',
      updatedAt: year(2021),
    });

    expect(await phone.pull()).toEqual(before);
  });

  it.each([
    ['no stamps', undefined],
    ['stamps older than its updatedAt', {rest: year(2020)}],
    ['stamps that cannot be read', {rest: year(2020), 'deleted/x': year(2023)}],
  ])('takes all of a later record with %s', async (_, stamps) => {
    await phone.push('customers', edited('name', 'Ayşe Kaya', 2022));

    await phone.push('customers', {...customer, updatedAt: year(2023), stamps});

    expect(await phone.records()).toMatchObject([
      {name: 'Ayşe', deletedAt: null},
    ]);
  });

  it('resets a field with a documented default when it is left out', async () => {
    const payment = aPayment({kind: 'write_off'});
    await phone.push('payments', payment);

    await phone.push('payments', {
      ...payment,
      kind: undefined,
      updatedAt: year(2023),
    });

    expect(await phone.records()).toMatchObject([{kind: 'payment'}]);
  });

  it('keeps who took a payment when release 1 sends it again', async () => {
    const payment = aPayment({deviceName: 'Van'});
    await phone.push('payments', payment);

    await phone.push('payments', {
      ...payment,
      deviceName: undefined,
      updatedAt: year(2023),
    });

    expect(await phone.records()).toMatchObject([
      {deviceName: 'Van', updatedAt: year(2023)},
    ]);
  });

  it('keeps a newer field when it is left out', async () => {
    const payment = aPayment({correctedAt: year(2020)});
    await phone.push('payments', payment);

    await phone.push('payments', {
      ...payment,
      note: 'Cash',
      correctedAt: undefined,
      updatedAt: year(2023),
    });

    expect(await phone.records()).toMatchObject([
      {note: 'Cash', correctedAt: year(2020)},
    ]);
  });
});
