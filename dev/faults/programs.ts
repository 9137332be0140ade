import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';

/** Debian keeps it outside an ordinary user's path. */
export const NGINX = existsSync('/usr/sbin/nginx')
  ? '/usr/sbin/nginx'
  : 'nginx';

// A suite is skipped when the program that it needs is not installed.
export const hasNginx = spawnSync(NGINX, ['-v']).status === 0;
export const hasOpenssl = spawnSync('openssl', ['version']).status === 0;
