import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';

import {expect, it} from 'vitest';

import {readConfig} from './config';

const example = parseEnv(
  readFileSync(new URL('../.env.example', import.meta.url), 'utf8'),
);
const valid = {...example, SESSION_SECRET: 'Zq3hW8pLx0vB6nTe1RkYc9UaM4dGs7Jf'};

it('names everything that is missing at once', () => {
  expect(() => readConfig({})).toThrow(
    'DATABASE_URL is missing\nSESSION_SECRET is missing\nSMTP_URL is missing\nMAIL_FROM is missing',
  );
});

it('refuses the example file until it is given a secret', () => {
  expect(() => readConfig(example)).toThrow(/^SESSION_SECRET is missing$/);
});

it.each([
  'Zq3hW8pLx0vB',
  'ab'.repeat(32),
  'please-change-me-before-going-to-production',
])('refuses the weak secret %s', SESSION_SECRET => {
  expect(() => readConfig({...valid, SESSION_SECRET})).toThrow(
    'SESSION_SECRET is weak',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://user:hunter2@db.test'],
  ['SMTP_URL', 'user:hunter2@smtp.test'],
  ['MAIL_FROM', 'Ustapad'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '2'],
  ['PHOTO_QUOTA_GB', 'plenty'],
  ['OPERATOR_EMAIL', 'https://example.test'],
  ['OPERATOR_BACKUP_DAYS', 'a month'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s without quoting it', (name, value) => {
  const read = () => readConfig({...valid, [name]: value});

  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});

it('trusts no proxy and offers no Google sign-in by default', () => {
  expect(readConfig(valid)).toMatchObject({
    TRUST_PROXY: [],
    GOOGLE_CLIENT_IDS: [],
  });
});

it('reads a list with commas and spaces', () => {
  const config = readConfig({...valid, TRUST_PROXY: 'loopback, 10.0.0.0/8,'});

  expect(config.TRUST_PROXY).toEqual(['loopback', '10.0.0.0/8']);
});
