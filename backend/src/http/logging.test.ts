import {expect, it} from 'vitest';

import {createLogger} from './logging';

it("logs an error's code and place, and none of the row that it quotes", () => {
  const lines = [];
  const logger = createLogger('info', {write: line => lines.push(line)});
  const err = Object.assign(new Error('bad value "Ayşe\n    at Ayşe"'), {
    code: '23514',
    detail: 'Failing row contains (Ayşe)',
  });

  logger.error({err}, 'The server failed.');

  expect(lines[0]).toMatch(/23514.*logging\.test\.ts/);
  expect(lines[0]).not.toContain('Ayşe');
});
