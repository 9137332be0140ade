// Jest loads this file, so it imports nothing of the backend.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import type {Conditions} from './ConditionsSwitch';

interface SentMail {
  subject: string;
  text: string;
}

export interface StandInProcess {
  url: string;
  /** Replaces the conditions. `{}` makes everything work again. */
  setConditions(conditions: Conditions): Promise<unknown>;
  lastMailTo(email: string): Promise<SentMail | undefined>;
  signGoogleToken(claims: {email: string; sub?: string}): Promise<string>;
  close(): Promise<unknown>;
}

/** Starts `standInMain.ts`. The working folder is the repository's root. */
export async function spawnStandInServer(): Promise<StandInProcess> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/standInMain.ts'],
    {stdio: ['pipe', 'pipe', 'inherit']},
  );
  const exited = once(child, 'exit');
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(() => Promise.reject(new Error('The stand-in did not start.'))),
  ]);
  const addresses: {url: string; controlUrl: string} = JSON.parse(line);

  async function control<Reply>(path: string, body: object): Promise<Reply> {
    const response = await fetch(addresses.controlUrl + path, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(body),
    });
    return (await response.json()) as Reply;
  }

  return {
    url: addresses.url,
    setConditions: conditions => control('/conditions', conditions),
    lastMailTo: async to =>
      (await control<{mail?: SentMail}>('/last-mail', {to})).mail,
    signGoogleToken: async claims =>
      (await control<{idToken: string}>('/google-token', claims)).idToken,
    close() {
      child.stdin.end();
      return exited;
    },
  };
}
