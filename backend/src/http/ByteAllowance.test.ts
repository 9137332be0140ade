import {connect} from 'node:net';

import Fastify from 'fastify';
import {expect, it, onTestFinished} from 'vitest';

import {ByteAllowance} from './ByteAllowance';

it('frees the bytes of every call on a connection that closes', async () => {
  const allowance = new ByteAllowance({perAccount: 3, perProcess: 3});
  const app = Fastify({forceCloseConnections: true});
  onTestFinished(() => app.close());
  const held = [];
  app.decorateRequest('caller', {getter: () => ({ownerId: 'ali'})});
  app.get('/one', (_request, reply) => {
    held.push(allowance.holdUntilSent(reply, 1));
  });
  app.get('/all', async (_request, reply) => allowance.holdUntilSent(reply, 3));
  const url = await app.listen({host: '127.0.0.1', port: 0});
  const socket = connect(app.server.address().port, '127.0.0.1');
  socket.write('GET /one HTTP/1.1\r\nHost: 127.0.0.1\r\n\r\n'.repeat(4));
  await expect.poll(() => held).toEqual([true, true, true, false]);

  socket.destroy();

  await expect.poll(async () => (await fetch(`${url}/all`)).json()).toBe(true);
});
