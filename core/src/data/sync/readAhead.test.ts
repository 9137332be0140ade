import {expect, it} from 'vitest';

import {createReadAhead} from './readAhead';

function readingAhead() {
  const asked = [];
  const pageAfter = createReadAhead(async ({cursor}) => {
    asked.push(cursor);
    return {since: cursor, cursor: cursor + 10, nextCursor: cursor + 20};
  });
  return {asked, pageAfter};
}

it('keeps two pages travelling, and asks for each once', async () => {
  const {asked, pageAfter} = readingAhead();

  await pageAfter(await pageAfter({cursor: 10, nextCursor: 20}));

  expect(asked).toEqual([10, 20, 30]);
});

it('drops an early page that does not begin where the one before it ended', async () => {
  const {pageAfter} = readingAhead();
  await pageAfter({cursor: 10, nextCursor: 20});

  expect(await pageAfter({cursor: 17})).toMatchObject({since: 17});
});
