import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/services/apiClient';
import type { Method, PathFor, ResponseBody } from '@/types/schema';

interface SentRequest {
  method: string | undefined;
  url: string;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

interface Refusal {
  status: number;
  reason: string;
  code?: string;
  fields?: Record<string, string>;
}

interface Stub {
  method: Method;
  path: string;
  respond: (config: InternalAxiosRequestConfig, request: SentRequest) => Promise<AxiosResponse>;
}

let stubs: Stub[] = [];
let sentRequests: SentRequest[] = [];

function matchesRoute(request: SentRequest, method: Method, path: string): boolean {
  const pattern = new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);
  return request.method === method && pattern.test(request.url);
}

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  return { config, status, data, statusText: '', headers: {} };
}

function refuseRequest(
  config: InternalAxiosRequestConfig,
  { status, code = 'refused', ...body }: Refusal,
): Promise<never> {
  const response = buildResponse(config, status, { code, ...body });
  return Promise.reject(new AxiosError(`status=${status}`, undefined, config, null, response));
}

/** Replaces the transport only: the API client's headers, paths and error mapping stay real. */
export function resetApiStubs(): void {
  stubs = [];
  sentRequests = [];
  httpClient.defaults.adapter = (config) => {
    const request: SentRequest = {
      method: config.method,
      url: config.url ?? '',
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    sentRequests.push(request);
    const matches = stubs.filter(({ method, path }) => matchesRoute(request, method, path));
    const stub = matches.findLast(({ path }) => path === request.url) ?? matches.at(-1);
    const reason = `No stub for ${request.method} ${request.url}`;
    return stub ? stub.respond(config, request) : refuseRequest(config, { status: 501, reason });
  };
}

/** Answers a route with `body`. The latest stub of a route wins. */
export function stubApi<M extends Method, P extends PathFor<M>>(
  method: M,
  path: P,
  body:
    | NoInfer<ResponseBody<M, P>>
    | ((request: SentRequest) => NoInfer<ResponseBody<M, P> | Promise<ResponseBody<M, P>>>),
): void {
  stubs.push({
    method,
    path,
    respond: async (config, request) =>
      buildResponse(config, 200, typeof body === 'function' ? await body(request) : body),
  });
}

export function stubRefusal<M extends Method>(method: M, path: PathFor<M>, refusal: Refusal): void {
  stubs.push({ method, path, respond: (config) => refuseRequest(config, refusal) });
}

export function stubFailure<M extends Method>(
  method: M,
  path: PathFor<M>,
  kind: 'timeout' | 'network',
): void {
  const code = kind === 'timeout' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
  stubs.push({
    method,
    path,
    respond: (config) => Promise.reject(new AxiosError(kind, code, config)),
  });
}

/** Leaves requests to a route unanswered. */
export function stubPending<M extends Method>(method: M, path: PathFor<M>): void {
  stubs.push({ method, path, respond: () => new Promise(() => undefined) });
}

export function getRequests<M extends Method>(method: M, path: PathFor<M>): SentRequest[] {
  return sentRequests.filter((request) => matchesRoute(request, method, path));
}
