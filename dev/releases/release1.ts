// The files in 1/ were written by release 1, commit 607d024. Never edit them.
// In them Ayşe Çelik owes 600.00 on a plan. Offline, the phone has renamed her
// and taken 100.00, and the browser has taken 50.00.
import {readFileSync} from 'node:fs';

import type {Disk} from '../client/standInDevice';
import phone from './1/phone.json';

export const RELEASE_1_LOGIN = {
  email: 'release1@ustapad.test',
  password: 'a long test password',
};

export function release1Dump(): Buffer {
  return readFileSync(new URL('1/database.dump', import.meta.url));
}

function mapOf(entries: Record<string, string>): Map<string, string> {
  return new Map(Object.entries(entries));
}

export function release1Disk(): Disk {
  return {
    entries: mapOf(phone.entries),
    photos: new Map(
      Object.entries(phone.photos).map(([id, files]) => [id, mapOf(files)]),
    ),
    tokens: {accessToken: 'expired', refreshToken: 'expired'},
  };
}
