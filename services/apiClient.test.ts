import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { httpClient, sendRequest, setCredentials } from './apiClient';
import { getErrorMessage, isRetryable } from './apiError';

const DEFAULTS = { ...httpClient.defaults };
let server: Server | undefined;

async function startServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  Object.assign(httpClient.defaults, { adapter: 'http', proxy: false, baseURL });
}

function respondWith(status: number, body: string): RequestListener {
  return (_, response) => response.writeHead(status).end(body);
}

const captureError = () => sendRequest('get', '/me').catch((error) => error);

afterEach(() => {
  server?.close().closeAllConnections();
  Object.assign(httpClient.defaults, DEFAULTS);
});

it('sends the bearer token and the idempotency key to an encoded path', async () => {
  await startServer(({ url, headers }, response) => response.end(JSON.stringify({ url, headers })));
  setCredentials({ token: 'abc', onRejected: jest.fn() });
  const options = { path: { user_id: '../fleet' }, idempotencyKey: 'key-1' };
  expect(await sendRequest('get', '/users/{user_id}', options)).toMatchObject({
    url: '/users/..%2Ffleet',
    headers: { authorization: 'Bearer abc', 'idempotency-key': 'key-1' },
  });
});

it('has a 15 s timeout', () => {
  expect(httpClient.defaults.timeout).toBe(15_000);
});

it('reports an unanswered request as a retryable timeout', async () => {
  await startServer(() => undefined);
  httpClient.defaults.timeout = 20;
  const error = await captureError();
  expect([error.kind, isRetryable(error)]).toEqual(['timeout', true]);
});

it('reports a dropped connection as a retryable network error', async () => {
  await startServer((request) => request.destroy());
  const error = await captureError();
  expect([error.kind, isRetryable(error)]).toEqual(['network', true]);
});

it("carries a refusal's reason and field messages", async () => {
  const refusal = { code: 'invalid', reason: 'Check the form.', fields: { email: 'Taken.' } };
  await startServer(respondWith(422, JSON.stringify(refusal)));
  const error = await captureError();
  expect(error).toMatchObject({ status: 422, ...refusal });
  expect(getErrorMessage(error)).toBe('Check the form.');
});

it("never shows a proxy's error page", async () => {
  await startServer(respondWith(502, '<h1>Bad Gateway</h1>'));
  expect(getErrorMessage(await captureError())).toBe('Something went wrong on our side.');
});

it('reports a 401 to the session that sent the request', async () => {
  await startServer(respondWith(401, '{}'));
  const onRejected = jest.fn();
  setCredentials({ token: 'abc', onRejected });
  await captureError();
  expect(onRejected).toHaveBeenCalledTimes(1);
});

it("does not report a previous session's 401 to the current one", async () => {
  await startServer(respondWith(401, '{}'));
  setCredentials({ token: 'old', onRejected: jest.fn() });
  const request = captureError();
  const onRejected = jest.fn();
  setCredentials({ token: 'new', onRejected });
  await request;
  expect(onRejected).not.toHaveBeenCalled();
});
