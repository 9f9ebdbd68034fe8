import { fetch } from 'expo/fetch';

import { downloadChunks } from './download';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const mockFetch = fetch as jest.Mock;
const file = { url: 'http://api.test/invoices/1/pdf', headers: { Authorization: 'Bearer token' } };

/** Answers with one single-byte chunk after each delay, unless the request is aborted. */
function stubChunks(delaysMs: number[]) {
  mockFetch.mockImplementation(async (_, { signal }) => {
    const read = () =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('aborted')));
        const delayMs = delaysMs.shift();
        if (delayMs === undefined) return resolve({ done: true });
        setTimeout(() => resolve({ done: false, value: Uint8Array.of(1) }), delayMs);
      });
    return { ok: true, status: 200, body: { getReader: () => ({ read }) } };
  });
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

it('writes every chunk of a download that takes over 15 s in total', async () => {
  stubChunks([14_000, 14_000]);
  const writeChunk = jest.fn();
  const download = downloadChunks(file, writeChunk);
  await jest.advanceTimersByTimeAsync(28_000);
  await download;
  expect(writeChunk).toHaveBeenCalledTimes(2);
});

it('times out after 15 s without a chunk', async () => {
  stubChunks([1000, 16_000]);
  const outcome = downloadChunks(file, jest.fn()).catch((error) => error);
  await jest.advanceTimersByTimeAsync(16_000);
  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

it("throws the server's reason for a refusal", async () => {
  const refusal = { code: 'forbidden', reason: 'Only managers can do that.' };
  mockFetch.mockResolvedValue({ ok: false, status: 403, json: async () => refusal });
  await expect(downloadChunks(file, jest.fn())).rejects.toMatchObject({ status: 403, ...refusal });
});

it('keeps the status of an error page that is not JSON', async () => {
  const json = () => Promise.reject(new SyntaxError());
  mockFetch.mockResolvedValue({ ok: false, status: 502, json });
  await expect(downloadChunks(file, jest.fn())).rejects.toMatchObject({ status: 502 });
});

it('reports an unreachable server', async () => {
  mockFetch.mockRejectedValue(new Error('connection refused'));
  await expect(downloadChunks(file, jest.fn())).rejects.toMatchObject({ kind: 'network' });
});
