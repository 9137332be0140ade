import {spawnSync} from 'node:child_process';

import {expect, it} from 'vitest';

const API_URL = 'https://ustapad.example';
const GOOGLE_IOS_CLIENT_ID = '12-ab.apps.googleusercontent.com';

function build(settings) {
  const {status, stderr} = spawnSync(
    '/bin/sh',
    ['ios/check-release-settings.sh'],
    {
      env: {CONFIGURATION: 'Release', ...settings},
      encoding: 'utf8',
    },
  );
  return status === 0 ? 'accepted' : stderr;
}

it.each(['', 'http://ustapad.example', 'https://'])(
  'refuses a release whose server is "%s"',
  address => {
    expect(build({API_URL: address})).toContain('needs an https:// API_URL');
  },
);

it('lets a debug build use a local server', () => {
  expect(
    build({CONFIGURATION: 'Debug', API_URL: 'http://localhost:3000'}),
  ).toBe('accepted');
});

it('accepts a release without Google sign-in', () => {
  expect(build({API_URL})).toBe('accepted');
});

it('names the URL scheme that a Google client id needs', () => {
  expect(build({API_URL, GOOGLE_IOS_CLIENT_ID})).toContain(
    'must be com.googleusercontent.apps.12-ab',
  );
});

it('accepts a Google client id with its own URL scheme', () => {
  const GOOGLE_IOS_URL_SCHEME = 'com.googleusercontent.apps.12-ab';

  expect(build({API_URL, GOOGLE_IOS_CLIENT_ID, GOOGLE_IOS_URL_SCHEME})).toBe(
    'accepted',
  );
});
