import {network} from '@ustapad/dev/phone/fakes/networking';

import {fetchWithoutTimers} from './fetchWithoutTimers';

jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/networking'),
);
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
// As on a locked Android phone, no timer fires.
jest.useFakeTimers();

const url = 'https://example.com/sync';

it('sends the method, the headers and the body', () => {
  const headers = {'content-encoding': 'gzip'};
  void fetchWithoutTimers(url, {method: 'POST', headers, body: '{}'});

  expect(network.sent).toEqual({method: 'POST', url, headers, body: '{}'});
});

it('hands over the reply while the timers stand still', async () => {
  const response = fetchWithoutTimers(url, {});
  network.answer(200, '{"name":"Ayşe"}');

  expect(await (await response).json()).toEqual({name: 'Ayşe'});
});

it("gives a refusal's status and headers", async () => {
  const response = fetchWithoutTimers(url, {});
  network.answer(429, '{}', {'Retry-After': '30'});
  const {status, headers} = await response;

  expect([status, headers.get('retry-after')]).toEqual([429, '30']);
});

it.each([false, true])(
  'fails with the network (timed out: %s)',
  async isTimeout => {
    const response = fetchWithoutTimers(url, {});
    network.fail(isTimeout);

    await expect(response).rejects.toThrow('Network request');
  },
);

it('gives a request up when it is aborted', async () => {
  const controller = new AbortController();
  const response = fetchWithoutTimers(url, {signal: controller.signal});
  controller.abort();

  await expect(response).rejects.toThrow('Aborted');
  expect(network.sent).toBeNull();
});

it('sends nothing that was aborted beforehand', async () => {
  await expect(
    fetchWithoutTimers(url, {signal: AbortSignal.abort()}),
  ).rejects.toThrow('Aborted');
});
