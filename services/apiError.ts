import * as v from 'valibot';

const refusalSchema = v.object({
  code: v.string(),
  reason: v.string(),
  fields: v.nullish(v.record(v.string(), v.string())),
});

const MESSAGES = {
  timeout: 'The request took too long.',
  network: "We couldn't reach Netgallon.",
  unknown: 'Something went wrong on our side.',
};

/** The fields of an AxiosError that ApiError reads. A file download supplies them itself. */
interface RequestFailure {
  message: string;
  code?: string;
  config?: { method?: string; url?: string };
  response?: { status: number; data: unknown };
}

/** A failed request: the server refused it, did not answer in time, or was unreachable. */
export class ApiError extends Error {
  readonly kind: 'refused' | 'timeout' | 'network';
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly reason: string | undefined;
  readonly fields: Record<string, string>;

  constructor({ config, response, code, message }: RequestFailure) {
    super(`method=${config?.method} url=${config?.url} failed: ${message}`);
    const body = v.safeParse(refusalSchema, response?.data);
    const refusal = body.success ? body.output : undefined;
    const isTimeout = code === 'ETIMEDOUT' || code === 'ECONNABORTED';
    this.kind = response ? 'refused' : isTimeout ? 'timeout' : 'network';
    this.status = response?.status;
    this.code = refusal?.code;
    this.reason = refusal?.reason;
    this.fields = refusal?.fields ?? {};
  }
}

/** Whether the request's outcome is unknown, so that sending it again may succeed. */
export function isRetryable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === undefined || error.status >= 500);
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return MESSAGES.unknown;
  return error.kind === 'refused' ? (error.reason ?? MESSAGES.unknown) : MESSAGES[error.kind];
}
