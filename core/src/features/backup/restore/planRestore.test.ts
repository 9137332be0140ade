import {aCustomer, anActivity} from '@ustapad/dev/builders/records';
import {aBackup} from '@ustapad/dev/documents/testBackups';
import {describe, expect, it} from 'vitest';

import {RecordIndex} from '../../../data/db/RecordIndex';
import {LIMITS} from '../../../domain/records/limits';
import {planRestore} from './planRestore';

describe('a restore into a book with room for one more record', () => {
  const book = new RecordIndex().byId;
  const line = anActivity();
  for (let id = 1; id < LIMITS.accountRecords; id++)
    book.activities.set(String(id), line);

  function plan(customers) {
    const backup = aBackup({customers});
    return planRestore(backup, book, 'merge', backup.exportedAt);
  }

  it('may add one', async () => {
    expect((await plan([aCustomer()])).changes).toHaveLength(1);
  });

  it('is refused if it would add two', async () => {
    await expect(plan([aCustomer(), aCustomer()])).rejects.toMatchObject({
      code: 'record_limit',
    });
  });
});
