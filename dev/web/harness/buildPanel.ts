import {execFile} from 'node:child_process';
import {mkdtemp} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const WEB = join(import.meta.dirname, '../../../web');

/** Makes the release build in a new temporary folder, which the caller removes. */
export async function buildPanel(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'ustapad-panel-'));
  await promisify(execFile)('npm', ['run', 'build', '--', '--outDir', folder], {
    cwd: WEB,
    env: {...process.env, NODE_ENV: 'production'},
  });
  return folder;
}
