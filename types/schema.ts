import type { components, paths } from './api';

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that support method `M`. */
export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>;

type ParameterOptions<O> = O extends { parameters: infer Parameters }
  ? Pick<Parameters, Extract<keyof Parameters, 'path' | 'query'>>
  : never;

type BodyOptions<O> = O extends { requestBody?: never }
  ? { body?: never }
  : O extends { requestBody?: { content: { 'application/json': infer Body } } }
    ? { body: Body }
    : { body?: never };

export type RequestOptions<M extends Method, P extends keyof paths> = ParameterOptions<
  Operation<M, P>
> &
  BodyOptions<Operation<M, P>> & {
    formData?: FormData;
    idempotencyKey?: string;
    signal?: AbortSignal;
  };

type Content<Response> = Response extends { content: infer Types } ? Types[keyof Types] : void;

export type ResponseBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: infer Responses }
    ? Content<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
    : never;
