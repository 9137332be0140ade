import {TEST_PASSWORD} from '@ustapad/dev/server/HttpDevice';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {expect, it} from 'vitest';

import {DAY} from '../clock';
import {SESSION_IDLE_LIFE} from './session.service';

describeOnBothStores('why a session ended', {}, server => {
  const NO_REASON = {code: 'session_ended', message: 'Sign in again.'};
  const refresh = async ({refreshToken}) =>
    (await server.call('POST /auth/refresh', {refreshToken})).body;
  const deleteAccount = office =>
    office.call('DELETE /account', {password: TEST_PASSWORD});

  async function officeAndVan() {
    const office = await server.register();
    const {body: van} = await server.call('POST /auth/login', {
      email: office.session.account.email,
      password: TEST_PASSWORD,
      deviceName: 'Van',
    });
    return {office, van};
  }

  async function removeVan(office) {
    const {devices} = (await office.call('GET /account/devices')).body;
    const {id} = devices.find(device => !device.isCurrent);
    await office.call(`DELETE /account/devices/${id}`);
  }

  it('tells a device that the account was deleted', async () => {
    const {office, van} = await officeAndVan();

    await deleteAccount(office);

    expect(await refresh(van)).toEqual({
      ...NO_REASON,
      reason: 'account_deleted',
    });
  });

  it('tells a device that it was removed', async () => {
    const {office, van} = await officeAndVan();

    await removeVan(office);

    expect(await refresh(van)).toEqual({
      ...NO_REASON,
      reason: 'device_removed',
    });
  });

  it('tells a device that missed the reply to its last refresh', async () => {
    const {office, van} = await officeAndVan();
    await refresh(van);

    await removeVan(office);

    expect((await refresh(van)).reason).toBe('device_removed');
  });

  it('tells a removed device that the account has since been deleted', async () => {
    const {office, van} = await officeAndVan();
    await removeVan(office);

    await deleteAccount(office);

    expect((await refresh(van)).reason).toBe('account_deleted');
  });

  it('gives no reason after a changed password', async () => {
    const {office, van} = await officeAndVan();

    await office.call('POST /account/password', {
      currentPassword: TEST_PASSWORD,
      newPassword: 'another long password',
    });

    expect(await refresh(van)).toEqual(NO_REASON);
  });

  it('gives no reason when the session has expired', async () => {
    const {van} = await officeAndVan();

    server.passTime(SESSION_IDLE_LIFE + DAY);

    expect(await refresh(van)).toEqual(NO_REASON);
  });
});
