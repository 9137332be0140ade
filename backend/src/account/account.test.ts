import {aCustomer} from '@ustapad/dev/builders/records';
import {
  HttpDevice,
  newEmail,
  TEST_PASSWORD,
} from '@ustapad/dev/server/HttpDevice';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {expect, it} from 'vitest';

import {MINUTE} from '../clock';

const statusOf = async device => (await device.call('GET /account')).status;

describeOnBothStores('changing the password', {}, server => {
  const newPassword = 'a brand new password';
  const change = (device, currentPassword = TEST_PASSWORD) =>
    device.call('POST /account/password', {currentPassword, newPassword});

  it('replaces the old password', async () => {
    const phone = await server.register();
    const logIn = password =>
      server.call('POST /auth/login', {email: phone.email, password});

    await change(phone);

    expect((await logIn(newPassword)).status).toBe(200);
    expect((await logIn(TEST_PASSWORD)).status).toBe(401);
  });

  it('needs the current password', async () => {
    expect((await change(await server.register(), 'wrong')).body.code).toBe(
      'wrong_credentials',
    );
  });

  it('signs out every device but this one', async () => {
    const phone = await server.register();

    const pull = await server.pullDuring(await phone.another(), () =>
      change(phone),
    );

    expect(pull.status).toBe(401);
    expect(await statusOf(phone)).toBe(200);
  });
});

describeOnBothStores('an account and its devices', {}, server => {
  const devicesOf = async device =>
    (await device.call('GET /account/devices')).body.devices;
  async function signOut(device, target) {
    const {id} = (await devicesOf(target)).find(item => item.isCurrent);
    return device.call(`DELETE /account/devices/${id}`);
  }

  it('says how the account signs in', async () => {
    const phone = await server.register();

    expect((await phone.call('GET /account')).body).toEqual({
      ...phone.session.account,
      hasPassword: true,
      hasGoogle: false,
      isEmailConfirmed: false,
    });
  });

  it('renames only the device that asks', async () => {
    const phone = await server.register();
    server.passTime(MINUTE);
    await phone.another('Çırak');

    await phone.call('POST /account/device-name', {name: 'Usta'});

    expect(await devicesOf(phone)).toMatchObject([
      {name: 'Çırak'},
      {name: 'Usta'},
    ]);
  });

  it('lists the devices, the last seen first', async () => {
    const phone = await server.register();
    server.passTime(MINUTE);
    await phone.another('Çırak');

    expect(await devicesOf(phone)).toMatchObject([
      {name: 'Çırak', isCurrent: false},
      {name: '', isCurrent: true},
    ]);
  });

  it('ends the waiting pull of a device that is signed out', async () => {
    const phone = await server.register();
    const tablet = await phone.another();

    const pull = await server.pullDuring(tablet, () => signOut(phone, tablet));

    expect(pull.body.code).toBe('unauthorized');
  });

  it("cannot sign out another account's device", async () => {
    const [owner, stranger] = [
      await server.register(),
      await server.register(),
    ];

    expect((await signOut(stranger, owner)).status).toBe(404);
    expect(await statusOf(owner)).toBe(200);
  });
});

const limits = {proofsPerAccount: {points: 1, duration: 60}};

describeOnBothStores('deleting an account', {limits}, server => {
  const remove = (device, proof = {password: TEST_PASSWORD}) =>
    device.call('DELETE /account', proof);
  const googleProof = async (email = newEmail()) => ({
    idToken: await server.signGoogleToken({email}),
  });

  it('ends the waiting pulls of its other devices', async () => {
    const phone = await server.register();

    const pull = await server.pullDuring(await phone.another(), () =>
      remove(phone),
    );

    expect(pull.status).toBe(401);
  });

  it('lets the email start again with an empty book', async () => {
    const phone = await server.register();
    await phone.push('customers', aCustomer());
    await remove(phone);

    const again = await HttpDevice.register(server.url, phone.email);

    expect(await again.records()).toEqual([]);
  });

  it('keeps the account on a wrong password', async () => {
    const phone = await server.register();

    expect((await remove(phone, {password: 'wrong'})).body.code).toBe(
      'wrong_credentials',
    );
    expect(await statusOf(phone)).toBe(200);
  });

  it('limits guesses at the password', async () => {
    const phone = await server.register();

    await remove(phone, {password: 'wrong'});

    expect((await remove(phone)).status).toBe(429);
  });

  it("takes a token of the account's own Google subject", async () => {
    const proof = await googleProof();
    const phone = await HttpDevice.signIn(
      server.url,
      'POST /auth/google',
      proof,
    );

    expect((await remove(phone, proof)).status).toBe(204);
  });

  it('refuses a Google token that only shares the email', async () => {
    const phone = await server.register();

    const {body} = await remove(phone, await googleProof(phone.email));

    expect(body.code).toBe('invalid_google_token');
  });
});
