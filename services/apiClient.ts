import { type AxiosResponse, create, isAxiosError, isCancel } from 'axios';

import { config } from '@/config';
import type { Method, PathFor, RequestOptions, ResponseBody } from '@/types/schema';

import { ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({
  baseURL: config.apiUrl,
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

interface Credentials {
  token: string;
  /** Called when the server answers 401 to a request that carried `token`. */
  onRejected: () => void;
}

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  formData?: FormData;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

let credentials: Credentials | null = null;

export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials;
}

export function getAccessToken(): string | null {
  return credentials?.token ?? null;
}

/** Gives `send` the Authorization header of `token`. A 401 for the current token ends the session. */
export async function sendAuthorized<Result>(
  send: (authHeaders: Record<string, string>) => Promise<Result>,
  token: string | null = getAccessToken(),
): Promise<Result> {
  try {
    return await send(token ? { Authorization: `Bearer ${token}` } : {});
  } catch (cause) {
    const error = isAxiosError(cause) && !isCancel(cause) ? new ApiError(cause) : cause;
    const isRejected = error instanceof ApiError && error.status === 401;
    if (isRejected && token === credentials?.token) credentials.onRejected();
    throw error;
  }
}

export function buildApiUrl(path: string, query?: object): string {
  return httpClient.getUri({ url: path, params: query });
}

function expandPath(template: string, parameters: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

/** Calls a route of server/openapi.json, and throws ApiError on failure. */
export async function sendRequest<M extends Method, P extends PathFor<M>>(
  method: M,
  pathTemplate: P,
  ...[options]: object extends RequestOptions<M, P>
    ? [RequestOptions<M, P>?]
    : [RequestOptions<M, P>]
): Promise<ResponseBody<M, P>> {
  // Through unknown: the union of every route's options is too large for tsc to narrow.
  const untypedOptions = ((options as unknown) ?? {}) as UntypedOptions;
  const { path, query, body, formData, idempotencyKey, signal } = untypedOptions;
  const response = await sendAuthorized<AxiosResponse<unknown>>((authHeaders) =>
    httpClient.request({
      method,
      url: expandPath(pathTemplate, path),
      params: query,
      data: formData ?? body,
      signal,
      headers: {
        ...authHeaders,
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...(formData && { 'Content-Type': 'multipart/form-data' }),
      },
    }),
  );
  return response.data as ResponseBody<M, P>;
}
