import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {expect, it, onTestFinished} from 'vitest';

function runOn(content: string, ...options: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'ustapad-import-'));
  onTestFinished(() => rmSync(folder, {recursive: true}));
  const file = join(folder, 'list.csv');
  writeFileSync(file, content);
  return spawnSync(
    'npm',
    ['run', '-s', 'import:preview', '--', file, ...options],
    {encoding: 'utf8'},
  );
}

it('prints the customers and the rows held back', () => {
  const {stdout} = runOn('Name,Owes\nIvy Hale,12.50\nTom Reed,lots');

  expect(JSON.parse(stdout)).toEqual({
    customers: [{name: 'Ivy Hale', phone: null, address: null, balance: 1250}],
    heldBack: [{row: 3, reason: '“lots” cannot be read as an amount.'}],
  });
});

it('fails on an ambiguous amount, naming its row and value', () => {
  expect(runOn('Ad;Borç\nOya;1.250')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('Row 2 has “1.250”'),
  });
});

it('takes the decimal mark as an option', () => {
  const {stdout} = runOn('Ad;Borç\nOya;1.250', '--decimal-mark=,');

  expect(JSON.parse(stdout).customers).toMatchObject([{balance: 125_000}]);
});

it('fails on a PDF, saying what it is', () => {
  expect(runOn('%PDF-1.7')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('This is a PDF'),
  });
});
