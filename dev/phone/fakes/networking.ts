// The native half of React Native's XMLHttpRequest, which runs unchanged on it.
interface Sent {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: unknown;
}

const REQUEST_ID = 1;
const listeners = new Map<string, (values: unknown[]) => void>();

function report(event: string, ...values: unknown[]): void {
  listeners.get(event)?.([REQUEST_ID, ...values]);
}

/** Holds one request at a time. */
export const network = {
  sent: null as Sent | null,
  answer(status: number, text: string, headers = {}): void {
    report('didReceiveNetworkResponse', status, headers);
    report('didReceiveNetworkData', text);
    report('didCompleteNetworkResponse', null);
  },
  fail(isTimeout: boolean): void {
    report('didCompleteNetworkResponse', 'No connection', isTimeout);
  },
};

export default {
  addListener(event: string, listener: (values: unknown[]) => void) {
    listeners.set(event, listener);
    return {remove: () => listeners.delete(event)};
  },
  sendRequest(
    method: string,
    _trackingName: string,
    url: string,
    headers: Sent['headers'],
    body: unknown,
    _responseType: string,
    _isIncremental: boolean,
    _timeout: number,
    onCreated: (id: number) => void,
  ): void {
    network.sent = {method, url, headers, body};
    onCreated(REQUEST_ID);
  },
  abortRequest(): void {
    network.sent = null;
  },
};
