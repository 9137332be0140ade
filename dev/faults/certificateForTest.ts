import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {folderForTest} from '../server/perTest';

const OPENSSL_ARGUMENTS = `req -x509 -newkey rsa:2048 -nodes -days 1
  -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1
  -keyout key.pem -out cert.pem`.split(/\s+/);

export interface Certificate {
  key: Buffer;
  cert: Buffer;
  /** A process trusts the certificate when NODE_EXTRA_CA_CERTS names this. */
  file: string;
}

/** A self-signed certificate for the loopback address. */
export function certificateForTest(): Certificate {
  const folder = folderForTest();
  execFileSync('openssl', OPENSSL_ARGUMENTS, {cwd: folder, stdio: 'pipe'});
  const file = join(folder, 'cert.pem');
  return {
    key: readFileSync(join(folder, 'key.pem')),
    cert: readFileSync(file),
    file,
  };
}
