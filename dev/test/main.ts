import {spawnSync} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {hasNginx, hasOpenssl} from '../faults/programs';

/** Vitest writes its JSON report in Jest's shape. */
interface Report {
  numPassedTests: number;
  numFailedTests: number;
  numTotalTests: number;
}

interface Counts {
  passed: number;
  failed: number;
  skipped: number;
}

const RUNNERS = [
  'vitest run --reporter=default --reporter=json',
  'jest --json',
];

function run(command: string): Counts {
  const folder = mkdtempSync(join(tmpdir(), 'ustapad-tests-'));
  const file = join(folder, 'report.json');
  const {status} = spawnSync(`${command} --outputFile="${file}"`, {
    shell: true,
    stdio: 'inherit',
  });
  const report = existsSync(file)
    ? (JSON.parse(readFileSync(file, 'utf8')) as Report)
    : null;
  rmSync(folder, {recursive: true});

  const {
    numPassedTests = 0,
    numFailedTests = 0,
    numTotalTests = 0,
  } = report ?? {};
  return {
    passed: numPassedTests,
    // A runner can fail outside any test, as when a file does not load.
    failed: status === 0 ? 0 : Math.max(numFailedTests, 1),
    skipped: numTotalTests - numPassedTests - numFailedTests,
  };
}

const results = RUNNERS.map(run);
const total = (kind: keyof Counts): number =>
  results.reduce((sum, counts) => sum + counts[kind], 0);

if (!process.env.DATABASE_URL) {
  console.log(
    '\nThe PostgreSQL suites were skipped: set DATABASE_URL to run them.',
  );
}
if (!hasNginx)
  console.log('\nThe nginx suite was skipped: install nginx to run it.');
if (!hasOpenssl)
  console.log('\nThe TLS mail suite was skipped: install openssl to run it.');
console.log(
  `\n${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`,
);

const mayNotSkip = Boolean(process.env.CI);
if (total('failed') > 0 || (mayNotSkip && total('skipped') > 0))
  process.exitCode = 1;
