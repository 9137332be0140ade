import {
  aCustomer,
  aJob,
  aPayment,
  aPlan,
  aTag,
  installmentsFor,
  someSettings,
} from '@ustapad/dev/builders/records';
import {TEST_PASSWORD} from '@ustapad/dev/server/HttpDevice';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {beforeEach, expect, it} from 'vitest';

import {DAY} from '../clock';
import {createLogger} from '../http/logging';

const LATER = '2900-01-01T00:00:00.000Z';
const MARKUP = '<img src=x onerror=alert(1)>';
const VIEWS = 5;

const log = [];
const options = {
  logger: createLogger('debug', {write: line => log.push(line)}),
  limits: {viewsPerLink: {points: VIEWS, duration: 60}},
};

describeOnBothStores('a statement link', options, server => {
  const customer = aCustomer({name: 'Ada Byron'});
  const customerId = customer.id;
  const settings = someSettings({
    language: 'en',
    country: 'GB',
    currency: '£',
    businessName: 'Carter Plumbing',
  });
  const route = `/statement-links/${customerId}`;
  let phone;
  beforeEach(async () => {
    phone = await server.register();
    await phone.push('settings', settings);
    await phone.push('customers', customer);
    await phone.push(
      'jobs',
      aJob({customerId, description: 'Boiler', amount: 45_000}),
    );
  });

  const share = async (utcOffsetMinutes = 0) =>
    (await phone.call(`POST ${route}`, {utcOffsetMinutes})).body.path;
  const change = (collection, record, fields) =>
    phone.push(collection, {...record, updatedAt: LATER, ...fields});
  async function open(path) {
    const {status, body} = await server.call(`GET ${path}`, undefined, {
      accept: 'text/html',
    });
    return {status, text: body.toString()};
  }
  const pageText = async () => (await open(await share())).text;
  const neverMade = () => open('/s/AAAAAAAAAAAAAAAAAAAAAA');
  async function passDays(days) {
    server.passTime(days * DAY);
    phone = await phone.another();
  }

  it('does not exist until the owner shares it', async () => {
    expect((await phone.call(`GET ${route}`)).body).toEqual({expiresAt: null});
  });

  it('shows the balance as it is now, not as it was when sent', async () => {
    const path = await share();

    await phone.push('payments', aPayment({customerId, amount: 12_500}));

    expect((await open(path)).text).toContain('£325.00');
  });

  it('leaves a deleted payment out', async () => {
    await phone.push(
      'payments',
      aPayment({customerId, amount: 12_500, deletedAt: LATER}),
    );

    expect(await pageText()).not.toContain('125.00');
  });

  it('lists the open installments', async () => {
    const plan = aPlan({customerId, total: 45_000, count: 3});
    await phone.push('installmentPlans', plan);
    await phone.push('installments', ...installmentsFor(plan));

    expect(await pageText()).toContain('Installment 3 of 3');
  });

  it("is in the business's language", async () => {
    await change('settings', settings, {language: 'tr'});

    expect(await pageText()).toContain('Ödenecekler');
  });

  it("follows the owner's day, not the server's", async () => {
    const east = await open(await share(14 * 60));
    const west = await open(await share(-12 * 60));

    expect(east.text).not.toBe(west.text);
  });

  it("lets the customer tap the owner's payment link", async () => {
    await change('settings', settings, {
      paymentNote: 'By card: https://pay.example/carter.',
    });

    expect(await pageText()).toContain('href="https://pay.example/carter"');
  });

  it('shows no notes, tags, photos or other customers', async () => {
    const tag = aTag({name: 'secret'});
    const other = aCustomer({id: crypto.randomUUID(), name: 'secret'});
    await phone.push('tags', tag);
    await phone.push('customers', other);
    await change('customers', customer, {notes: 'secret', tagIds: [tag.id]});
    await phone.push(
      'jobs',
      aJob({customerId, notes: 'secret', photoKeys: ['secret']}),
      aJob({customerId: other.id, description: 'secret'}),
    );
    await phone.push('payments', aPayment({customerId, note: 'secret'}));

    expect(await pageText()).not.toContain('secret');
  });

  it("keeps users' text as text", async () => {
    await change('settings', settings, {
      businessName: `">${MARKUP}`,
      paymentNote: `https://a.example/">${MARKUP}`,
    });
    await change('customers', customer, {name: MARKUP});
    await phone.push('jobs', aJob({customerId, description: MARKUP}));

    expect(await pageText()).not.toContain('<img');
  });

  it('has no figure in its title or preview', async () => {
    const [head] = (await pageText()).split('<style>');

    expect(head).not.toMatch(/450|£/);
  });

  it('asks not to be indexed, cached or sent as a referrer', async () => {
    const {headers} = await server.call(`GET ${await share()}`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'x-robots-tag': expect.stringContaining('noindex'),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('stays out of the log', async () => {
    const path = await share();

    await open(path);

    expect(log.join()).not.toContain(path.slice('/s/'.length));
  });

  it('is the same for two phones that share it at once', async () => {
    const [first, second] = await Promise.all([share(), share()]);

    expect(second).toBe(first);
  });

  it('ends 90 days after it was sent', async () => {
    const path = await share();

    await passDays(90);

    expect(await open(path)).toEqual(await neverMade());
  });

  it('lasts longer when it is sent again', async () => {
    const path = await share();
    await passDays(89);

    await share();
    await passDays(89);

    expect((await open(path)).status).toBe(200);
  });

  it('stays ended when a new one is sent', async () => {
    const path = await share();
    await passDays(90);

    await share();

    expect(await open(path)).toEqual(await neverMade());
  });

  it('can be stopped', async () => {
    const path = await share();

    await phone.call(`DELETE ${route}`);

    expect(await open(path)).toEqual(await neverMade());
  });

  it('cannot be stopped by another account', async () => {
    const path = await share();

    await (await server.register()).call(`DELETE ${route}`);

    expect((await open(path)).status).toBe(200);
  });

  it('dies with the customer, even if they are brought back', async () => {
    const path = await share();

    await change('customers', customer, {deletedAt: LATER});
    await change('customers', customer, {
      updatedAt: '2901-01-01T00:00:00.000Z',
    });

    expect(await open(path)).toEqual(await neverMade());
  });

  it('dies with the account', async () => {
    const path = await share();

    await phone.call('DELETE /account', {password: TEST_PASSWORD});

    expect(await open(path)).toEqual(await neverMade());
  });

  it('tells a browser in words that it does not work', async () => {
    expect(await neverMade()).toEqual({
      status: 404,
      text: expect.stringContaining('This link does not work'),
    });
  });

  it('is refused when it is opened too often', async () => {
    const path = await share();
    for (let view = 0; view < VIEWS; view++) await open(path);

    expect((await open(path)).status).toBe(429);
  });
});
