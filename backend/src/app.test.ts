import {aCustomer} from '@ustapad/dev/builders/records';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {expect, it} from 'vitest';

const id = crypto.randomUUID();

describeOnBothStores('the API', {}, server => {
  it('reports its health', async () => {
    expect((await server.call('GET /health')).status).toBe(200);
  });

  it.each([
    {
      fault: 'broken JSON',
      route: 'POST /sync',
      body: Buffer.from('{"changes":'),
    },
    {fault: 'no body', route: 'POST /sync'},
    {fault: 'the wrong shape', route: 'POST /receipts', body: [id]},
    {
      fault: 'false gzip',
      route: 'POST /sync',
      body: {},
      headers: {'content-encoding': 'gzip'},
    },
    {
      fault: 'another content type',
      route: 'POST /sync',
      body: {},
      headers: {'content-type': 'text/xml'},
    },
    {fault: 'JSON in place of a form', route: 'POST /media', body: {}},
    {fault: 'a negative cursor', route: 'GET /sync?since=-1'},
    {fault: 'a broken address', route: 'GET /media/%E0%A4%A'},
  ])('answers $fault with a code', async ({route, body, headers}) => {
    const phone = await server.register();

    expect(await phone.call(route, body, headers)).toMatchObject({
      status: 400,
      body: {code: 'invalid_request'},
    });
  });

  it('answers an unknown route with a code', async () => {
    expect(await server.call('GET /unknown')).toMatchObject({
      status: 404,
      body: {code: 'not_found'},
    });
  });

  it('lets no cache keep a reply', async () => {
    const phone = await server.register();

    expect((await phone.call('GET /sync')).headers.get('cache-control')).toBe(
      'no-store',
    );
  });

  it.each([
    [10, 'gzip', null],
    [5000, 'gzip', 'gzip'],
    [5000, 'gzip, deflate, br', 'br'],
  ])(
    'encodes a reply with %i characters of notes, where %s is accepted, as %s',
    async (length, accepted, encoding) => {
      const phone = await server.register();
      await phone.push('customers', aCustomer({notes: 'a'.repeat(length)}));

      const {headers} = await phone.call('GET /sync', undefined, {
        'accept-encoding': accepted,
      });

      expect(headers.get('content-encoding')).toBe(encoding);
    },
  );
});
