import {connect} from 'node:net';

import {LIMITS} from '@ustapad/core/domain/records/limits';
import {beforeEach, expect, it, onTestFinished} from 'vitest';

import {aCustomer} from '../builders/records';
import {describeOnBothStores} from '../server/serverSuite';

const FIRST_PULL = 'GET /sync?since=0';

const pullStatusOf = async device => (await device.call(FIRST_PULL)).status;

/** The pages queue behind a waiting pull, so the system's buffers take none off the server. */
function pullWithoutReading({url, session}, cursor) {
  const {hostname, port} = new URL(url);
  const socket = connect(port, hostname).pause();
  onTestFinished(() => void socket.destroy());
  const request = route =>
    `${route} HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer ${session.accessToken}\r\n\r\n`;
  socket.write(request(`GET /sync?since=${cursor}&wait=25`));
  socket.write(request(FIRST_PULL).repeat(4));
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

  let phone, sockets;
  beforeEach(async () => {
    phone = await anAccountOfLongNotes();
    const {cursor} = await phone.pull();
    sockets = [];
    await expect
      .poll(() => {
        sockets.push(pullWithoutReading(phone, cursor));
        return pullStatusOf(phone);
      })
      .toBe(503);
  });

  it("leave room for another account's page", async () => {
    expect(await pullStatusOf(await anAccountOfLongNotes())).toBe(200);
  });

  it('give their room back when the reader hangs up', async () => {
    sockets.forEach(socket => socket.destroy());

    await expect.poll(() => pullStatusOf(phone)).toBe(200);
  });
});
