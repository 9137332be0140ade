import {aTag} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {assignCursors} from './bookWrite';

it("counts on from the clock when a restored book's cursor is behind it", () => {
  const edits = {
    changes: [{collection: 'tags', record: aTag()}],
    counters: {cursor: 5, recordCount: 1, nextReceiptNo: 2},
  };

  expect(assignCursors(edits, 1000).counters.cursor).toBe(1001);
});
