import {connect} from 'node:net';

import {LIMITS} from '@ustapad/core/domain/records/limits';
import {beforeEach, expect, it, onTestFinished} from 'vitest';

import {aCustomer} from '../builders/records';
import {describeOnBothStores} from '../server/serverSuite';

const FIRST_PULL = 'GET /sync?since=0';

const pullStatusOf = async device => (await device.call(FIRST_PULL)).status;

/** Asks for pages on one connection and reads none, until the account is refused. */
async function pullWithoutReading(device) {
  const {url, session} = device;
  const {hostname, port} = new URL(url);
  const socket = connect(port, hostname).pause();
  onTestFinished(() => void socket.destroy());
  const request = `${FIRST_PULL} HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer ${session.accessToken}\r\n\r\n`;
  await expect
    .poll(() => {
      socket.write(request.repeat(4));
      return pullStatusOf(device);
    })
    .toBe(503);
  return socket;
}

describeOnBothStores('pages that are left unread', {}, server => {
  async function anAccountOfLongNotes() {
    const device = await server.register();
    const notes = 'n'.repeat(LIMITS.notes);
    const customers = Array.from({length: 200}, () => aCustomer({notes}));
    await device.push('customers', ...customers);
    return device;
  }

  let phone, socket;
  beforeEach(async () => {
    phone = await anAccountOfLongNotes();
    socket = await pullWithoutReading(phone);
  });

  it("leave room for another account's page", async () => {
    expect(await pullStatusOf(await anAccountOfLongNotes())).toBe(200);
  });

  it('give their room back when the reader hangs up', async () => {
    socket.destroy();

    await expect.poll(() => pullStatusOf(phone)).toBe(200);
  });
});
