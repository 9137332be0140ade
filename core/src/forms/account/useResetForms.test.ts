import {notifyManager} from '@tanstack/react-query';
import {renderHook} from '@ustapad/dev/client/renderHook';
import {TestPhone} from '@ustapad/dev/client/TestPhone';
import {codeIn} from '@ustapad/dev/server/codeIn';
import {startStandInServer} from '@ustapad/dev/server/standInServer';
import {act} from 'react';
import {afterAll, expect, it, vi} from 'vitest';

import {useResetConfirmForm, useResetRequestForm} from './useResetForms';

const server = await startStandInServer();
afterAll(() => server.close());
// React Query would otherwise report a failure after `act` has ended.
notifyManager.setScheduler(queueMicrotask);

/** A signed-out phone that has asked for a code. It loses the first reply from `losesReplyTo`. */
async function beginReset({losesReplyTo} = {}) {
  let isLosing = true;
  const phone = await TestPhone.register({
    apiUrl: server.url,
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (!isLosing || url !== server.url + losesReplyTo) return response;
      isLosing = false;
      throw new TypeError('Network request failed');
    },
  });
  const {email} = phone.login;
  await phone.client.signOut();
  const forms = await renderHook(phone, () => ({
    request: useResetRequestForm(email),
    confirm: useResetConfirmForm(email),
  }));

  async function askForCode() {
    const next = server.mails.length;
    await act(() => forms.current.request.submit());
    return codeIn(await vi.waitUntil(() => server.mails[next]));
  }
  const enter = code =>
    act(() => {
      forms.current.confirm.form.reset({
        code,
        password: 'a brand new password',
      });
      return forms.current.confirm.submit();
    });
  return {forms, askForCode, enter, code: await askForCode()};
}

it('says how long to wait for another code', async () => {
  const {forms, askForCode} = await beginReset();
  for (let i = 0; i < 4; i++) await askForCode();

  await act(() => forms.current.request.submit());

  await expect
    .poll(() => forms.current.request.failure?.message)
    .toBe('Too many tries. Try again in 60 minutes.');
});

it('says to ask for a new code after five wrong ones, and takes that code', async () => {
  const {forms, askForCode, enter, code} = await beginReset();
  for (let i = 0; i < 5; i++) await enter('00000000');

  await enter(code);

  await expect
    .poll(() => forms.current.confirm.failure?.message)
    .toContain('Ask for a new code');
  expect(await enter(await askForCode())).toBe(true);
});

it('knows that the password changed when only the sign-in failed', async () => {
  const {forms, enter, code} = await beginReset({losesReplyTo: '/auth/login'});

  await enter(code);

  expect(forms.current.confirm.isChanged).toBe(true);
  expect(await enter(code)).toBe(true);
});

it('succeeds on a second try when the reply to the first was lost', async () => {
  const {enter, code} = await beginReset({losesReplyTo: '/auth/reset/confirm'});

  await enter(code);

  expect(await enter(code)).toBe(true);
});
