import fc from 'fast-check';
import {expect, it} from 'vitest';

import {oneOfEachRecord} from '../server/oneOfEachRecord';
import {describeOnBothStores} from '../server/serverSuite';
import {SEED, withOddPart} from './malformed';

const COUNT = 1000;

describeOnBothStores(
  'a push of records with one odd field each',
  {},
  server => {
    it.each(oneOfEachRecord())(
      'stores or refuses every one of its $collection',
      async ({collection, record}) => {
        const phone = await server.register();
        const records = fc
          .sample(withOddPart(record), {seed: SEED, numRuns: COUNT})
          .map(odd => ({...odd, id: crypto.randomUUID()}));

        const {refused} = await phone.push(collection, ...records);

        expect(await phone.records()).toHaveLength(COUNT - refused.length);
      },
    );
  },
);
