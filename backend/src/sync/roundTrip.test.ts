import {isStorableText} from '@ustapad/core/domain/records/fields';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import {COLLECTION_TABLE} from '@ustapad/core/domain/records/records';
import {oneOfEachRecord} from '@ustapad/dev/server/oneOfEachRecord';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import fc from 'fast-check';
import * as v from 'valibot';
import {expect, it} from 'vitest';

const instant = fc
  .date({
    min: new Date('1000-01-01'),
    max: new Date('2999-12-31T23:59:59.999Z'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

const anyValue = fc.oneof(
  fc.constantFrom(
    null,
    '',
    'NULL',
    '\\u0000',
    `'); -- "{a,b}" \\ \r\n\t\u2028`,
    'İıŞğ ₺ 👷🏽',
  ),
  fc.constantFrom(0, LIMITS.amount, LIMITS.receiptNo),
  fc.nat(60),
  fc.string({unit: 'binary'}).filter(isStorableText),
  instant,
  instant.map(text => text.slice(0, 10)),
  fc.uuid(),
  fc.array(fc.uuid()),
  fc.array(fc.constantFrom('NULL', 'null', '-', '0')),
);

const asJson = record => JSON.stringify(record);

/** The record, with each field set to any value that its schema accepts. */
function variantsOf({collection, record}) {
  const {entries} = COLLECTION_TABLE[collection].schema;
  const valuesFor = field =>
    fc
      .array(anyValue, {minLength: 10})
      .map(values =>
        [...values, record[field]].find(value => v.is(entries[field], value)),
      );
  const fields = Object.keys(record).map(field => [field, valuesFor(field)]);
  return fc.sample(fc.record(Object.fromEntries(fields)), {
    seed: 1,
    numRuns: 100,
  });
}

describeOnBothStores('a valid record', {}, server => {
  it.each(oneOfEachRecord())(
    'comes back from $collection as the very same JSON',
    async change => {
      const phone = await server.register();
      const records = variantsOf(change).map((variant, index) =>
        v.parse(COLLECTION_TABLE[change.collection].schema, {
          ...variant,
          id: crypto.randomUUID(),
          ownerId: phone.session.account.id,
          receiptNo: LIMITS.receiptNo - index,
        }),
      );

      await phone.push(change.collection, ...records);

      expect((await phone.records()).map(asJson)).toEqual(records.map(asJson));
    },
  );
});
