import { fetch } from 'expo/fetch';

import type { RemoteFile } from '@/types/adapters/fileSharing';

import { REQUEST_TIMEOUT_MS } from './apiClient';
import { ApiError } from './apiError';

/**
 * Streams a response body to `writeChunk`, and throws ApiError on failure. The timeout restarts
 * with each chunk, so that a large export can take longer in total.
 */
export async function downloadChunks(
  { url, headers }: Pick<RemoteFile, 'url' | 'headers'>,
  writeChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
): Promise<void> {
  const config = { method: 'get', url };
  const controller = new AbortController();

  async function receive<Result>(pendingResult: Promise<Result>): Promise<Result> {
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await pendingResult;
    } catch (error) {
      const code = controller.signal.aborted ? 'ETIMEDOUT' : undefined;
      throw new ApiError({ config, code, message: String(error) });
    } finally {
      clearTimeout(timer);
    }
  }

  const response = await receive(fetch(url, { headers, signal: controller.signal }));
  const { status } = response;
  if (!response.ok || response.body === null) {
    // A proxy's error page is not JSON.
    const data: unknown = await receive(response.json().catch(() => undefined));
    throw new ApiError({ config, message: `status=${status}`, response: { status, data } });
  }
  const reader = response.body.getReader();
  let result = await receive(reader.read());
  while (!result.done) {
    writeChunk(result.value);
    result = await receive(reader.read());
  }
}
