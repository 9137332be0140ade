import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import {createServer, type AddressInfo} from 'node:net';
import {join} from 'node:path';

import {onTestFinished, vi} from 'vitest';

import {callApi} from '../server/HttpDevice';
import {folderForTest} from '../server/perTest';
import {NGINX} from './programs';

const MANUAL = new URL('../../docs/server.md', import.meta.url);
const DOCUMENTED_SERVER = 'http://127.0.0.1:3000';

export interface Nginx {
  url: string;
  /** The access log and the error log. */
  logs(): string;
}

/** The manual's block, changed only in the server's port. */
function documentedBlock(serverUrl: string): string {
  const block = readFileSync(MANUAL, 'utf8').match(/```nginx(.*?)```/s)?.[1];
  if (!block?.includes(DOCUMENTED_SERVER))
    throw new Error(`The manual has no nginx block for ${DOCUMENTED_SERVER}.`);
  return block.replaceAll(DOCUMENTED_SERVER, serverUrl);
}

function configuration(port: number, serverUrl: string): string {
  return `
    daemon off;
    master_process off;
    pid nginx.pid;
    error_log error.log;
    events {}
    http {
      access_log access.log;
      client_body_temp_path bodies;
      proxy_temp_path replies;
      fastcgi_temp_path fastcgi;
      scgi_temp_path scgi;
      uwsgi_temp_path uwsgi;
      server {
        listen 127.0.0.1:${port};
        ${documentedBlock(serverUrl)}
      }
    }`;
}

/** nginx cannot choose a port itself. */
async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A real nginx on loopback, in front of the server, until the test ends. */
export async function nginxForTest(serverUrl: string): Promise<Nginx> {
  const folder = folderForTest();
  const port = await freePort();
  const file = join(folder, 'nginx.conf');
  writeFileSync(file, configuration(port, serverUrl));
  const nginx = spawn(NGINX, ['-p', folder, '-c', file, '-e', 'stderr'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(nginx, 'close');
  onTestFinished(async () => {
    nginx.kill('SIGKILL');
    await exited;
  });

  const url = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => callApi(url, 'GET /auth/options'), 30_000);
  return {
    url,
    logs: () =>
      ['access.log', 'error.log']
        .map(name => readFileSync(join(folder, name), 'utf8'))
        .join(''),
  };
}
