/**
 * React Native's `fetch` is an XMLHttpRequest that hands over its reply through
 * a timer, and Android runs no timers while the screen is locked. This makes
 * the same request without one. The reply is read as text.
 */
export function fetchWithoutTimers(
  url: string,
  {method = 'GET', headers, body, signal}: RequestInit,
): Promise<Response> {
  return new Promise<XMLHttpRequest>((resolve, reject) => {
    if (signal?.aborted) throw new Error('Aborted');
    const request = new XMLHttpRequest();
    request.onload = () => resolve(request);
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.ontimeout = () =>
      reject(new TypeError('Network request timed out'));
    request.onabort = () => reject(new Error('Aborted'));
    signal?.addEventListener('abort', () => request.abort());

    request.open(method, url);
    new Headers(headers).forEach((value: string, name: string) =>
      request.setRequestHeader(name, value),
    );
    request.send(body ?? null);
  }).then(responseTo);
}

function responseTo(request: XMLHttpRequest): Response {
  const headers = new Headers();
  for (const line of request.getAllResponseHeaders().split('\r\n')) {
    const [name, ...value] = line.split(': ');
    if (name) headers.append(name, value.join(': '));
  }
  return new Response(request.responseText, {status: request.status, headers});
}
