import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {localGoogle, noGoogle} from '@ustapad/dev/server/localGoogle';
import {buildStandInApp} from '@ustapad/dev/server/standInApp';
import {afterAll, expect, it, onTestFinished} from 'vitest';

const panelFolder = await mkdtemp(join(tmpdir(), 'panel-'));
await mkdir(join(panelFolder, 'assets'));
await writeFile(join(panelFolder, 'index.html'), 'the page');
await writeFile(join(panelFolder, 'assets/app-1a2b.js'), 'the script');
afterAll(() => rm(panelFolder, {recursive: true}));

function get(url, {google = noGoogle, accept = '*/*'} = {}) {
  const {app} = buildStandInApp({panelFolder, google});
  onTestFinished(() => app.close());
  return app.inject({url, headers: {accept}});
}

it.each([
  '/',
  '/customers?q=a.b',
  '/customers/42',
  '/settings/devices',
  '/reset-password',
])('serves the latest page at %s', async url => {
  expect(await get(url, {accept: 'text/html'})).toMatchObject({
    statusCode: 200,
    body: 'the page',
    headers: {'cache-control': 'no-cache'},
  });
});

it('lets a browser keep a hashed asset', async () => {
  expect((await get('/assets/app-1a2b.js')).headers['cache-control']).toContain(
    'immutable',
  );
});

it('does not answer a missing asset with the page', async () => {
  expect((await get('/assets/app-old.js')).statusCode).toBe(404);
});

it('answers an unknown API call with a code, not with the page', async () => {
  expect((await get('/account/unknown')).json().code).toBe('not_found');
});

it('lets the page run only its own scripts, also over plain HTTP', async () => {
  const policy = (await get('/')).headers['content-security-policy'];

  expect(policy).toContain("script-src 'self';");
  expect(policy).not.toMatch(/google|upgrade-insecure/);
});

it("admits Google's button and pop-up when Google sign-in is set up", async () => {
  expect((await get('/', {google: localGoogle})).headers).toMatchObject({
    'content-security-policy': expect.stringContaining(
      "script-src 'self' https://accounts.google.com/gsi/client;",
    ),
    'cross-origin-opener-policy': 'same-origin-allow-popups',
  });
});
