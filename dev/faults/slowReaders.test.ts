import {connect} from 'node:net';

import {LIMITS} from '@ustapad/core/domain/records/limits';
import {beforeEach, expect, it, onTestFinished, vi} from 'vitest';

import {aCustomer, aTag} from '../builders/records';
import {describeOnBothStores} from '../server/serverSuite';

const FIRST_PULL = 'GET /sync?since=0';
const PAGES = 10;

const pullStatusOf = async device => (await device.call(FIRST_PULL)).status;

describeOnBothStores('20 MB of pages that are left unread', {}, server => {
  async function anAccountOfLongNotes() {
    const device = await server.register();
    const notes = 'n'.repeat(LIMITS.notes);
    const customers = Array.from({length: 200}, () => aCustomer({notes}));
    await device.push('customers', ...customers);
    return device;
  }

  /** The pages queue behind a waiting pull, so the system's buffers take none off the server. */
  async function pullWithoutReading(device) {
    const {cursor} = await device.pull();
    const {hostname, port} = new URL(device.url);
    const socket = connect(port, hostname).pause();
    onTestFinished(() => void socket.destroy());
    const request = route =>
      `${route} HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer ${device.session.accessToken}\r\n\r\n`;

    const reads = vi.spyOn(server.store.books, 'readPage');
    socket.write(
      request(`GET /sync?since=${cursor}&wait=25`) +
        request(FIRST_PULL).repeat(PAGES),
    );
    await expect.poll(() => reads).toHaveResolvedTimes(1 + PAGES);
    reads.mockRestore();
    return socket;
  }

  let phone, socket;
  beforeEach(async () => {
    phone = await anAccountOfLongNotes();
    socket = await pullWithoutReading(phone);
  });

  it("leave no room for the account's next page", async () => {
    expect(await pullStatusOf(phone)).toBe(503);
  });

  it("leave room for another account's page", async () => {
    expect(await pullStatusOf(await anAccountOfLongNotes())).toBe(200);
  });

  it('give their room back when the reader hangs up', async () => {
    socket.destroy();
    // This ends the waiting pull, and the server finds its reader gone.
    await phone.push('tags', aTag());

    await expect.poll(() => pullStatusOf(phone)).toBe(200);
  });
});
