import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

import {startInbox, type Inbox} from './inbox';
import {DEV_SESSION_SECRET} from './standInApp';

const MAIN = new URL('../../backend/src/main.ts', import.meta.url);

export interface MainProcess {
  child: ChildProcess;
  /** Every line printed so far, on either stream. */
  log: string[];
  /** The exit code, or null if a signal killed it. */
  exited: Promise<number | null>;
  /** The server's address, or undefined if it exits without listening. */
  listening: Promise<string | undefined>;
}

export interface ServerProcess extends MainProcess {
  url: string;
  inbox: Inbox;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry, from source, with no settings but these. */
export function runMain(
  env: NodeJS.ProcessEnv,
  ...args: string[]
): MainProcess {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', fileURLToPath(MAIN), ...args],
    {env, stdio: ['ignore', 'pipe', 'pipe']},
  );
  const log: string[] = [];
  const exited = once(child, 'close').then(() => child.exitCode);
  const listening = new Promise<string | undefined>(resolve => {
    child.once('close', () => resolve(undefined));
    createInterface(child.stderr).on('line', line => log.push(line));
    createInterface(child.stdout).on('line', line => {
      log.push(line);
      const url = line.match(/listening at (http:[^"]+)/)?.[1];
      if (url) resolve(url);
    });
  });
  return {child, log, exited, listening};
}

export function settingsFor(
  databaseUrl: string,
  inbox: Inbox,
): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: databaseUrl,
    // pg falls back on these when the address names no user or password.
    USER: process.env.USER,
    PGUSER: process.env.PGUSER,
    PGPASSWORD: process.env.PGPASSWORD,
    SESSION_SECRET: DEV_SESSION_SECRET,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Ustapad <no-reply@ustapad.test>',
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

/** The real server as a process, with a local inbox that lasts as long. */
export async function startServerProcess(
  databaseUrl: string,
  env: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const inbox = await startInbox();
  const main = runMain({...settingsFor(databaseUrl, inbox), ...env});
  const exited = main.exited.finally(inbox.close);
  const url = await main.listening;
  if (!url)
    throw new Error(`The server did not start:\n${main.log.join('\n')}`);

  return {
    ...main,
    url,
    inbox,
    stop(signal = 'SIGTERM') {
      main.child.kill(signal);
      return exited;
    },
  };
}
