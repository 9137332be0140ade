import {existsSync} from 'node:fs';
import path from 'node:path';

import {chromium, type Browser, type LaunchOptions} from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Without these, Chromium calls Google's servers at every start.
const STAY_OFF_THE_NETWORK = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => PROGRAM_NAMES.map(name => path.join(folder, name)))
    .find(program => existsSync(program));
  const program = process.env.CHROMIUM_PATH ?? onPath;
  if (!program) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return program;
}

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', ...STAY_OFF_THE_NETWORK],
  };
}

/** Starts the machine's own Chromium, headless, with an empty profile. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch(chromiumOptions());
}
