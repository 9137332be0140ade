import {aCustomer} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {mergeRecords} from '../merge/mergeRecords';
import {stampEdit} from '../merge/stampEdit';
import {upgradeRecord} from './upgrade';

const MONDAY = '2027-01-04T09:00:00.000Z';
const TUESDAY = '2027-01-05T09:00:00.000Z';
const WEDNESDAY = '2027-01-06T09:00:00.000Z';

describe('an unsent edit by a release that knew no email', () => {
  const onServer = aCustomer({email: 'ayse@example.com', updatedAt: MONDAY});

  function editAfterUpgrade(changes) {
    const unsent = {...onServer, name: 'Ayşe Demir', updatedAt: TUESDAY};
    delete unsent.email;
    const {record} = upgradeRecord({collection: 'customers', record: unsent});
    return stampEdit('customers', record, {...record, ...changes}, WEDNESDAY);
  }

  it('leaves the email alone when another field is edited after the upgrade', () => {
    const edited = editAfterUpgrade({notes: 'Second floor'});

    expect(mergeRecords('customers', onServer, edited)).toMatchObject({
      email: 'ayse@example.com',
      name: 'Ayşe Demir',
      notes: 'Second floor',
    });
  });

  it('takes an email that is typed after the upgrade', () => {
    const edited = editAfterUpgrade({email: 'demir@example.com'});

    expect(mergeRecords('customers', onServer, edited).email).toBe(
      'demir@example.com',
    );
  });
});
