import type { components, paths } from './generated';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that support `Method`. */
export type PathFor<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

export type PathParameters<Op> = Op extends { parameters: { path: infer Path } } ? Path : never;

type QueryParameters<Op> = Op extends { parameters: { query?: infer Query } } ? Query : never;

export type RequestBody<Op> = Op extends { requestBody?: never }
  ? never
  : Op extends { requestBody?: { content: { 'application/json': infer Body } } }
    ? Body
    : ArrayBuffer;

type SuccessResponse<Op> = Op extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202)]
  : never;

export type ResponseBody<Op> = [SuccessResponse<Op>] extends [never]
  ? void
  : SuccessResponse<Op> extends { content: { 'application/json': infer Body } }
    ? Body
    : ArrayBuffer;

type RequiredUnlessNever<Key extends string, Value> = [Value] extends [never]
  ? Partial<Record<Key, never>>
  : Record<Key, Value>;

export type UrlOptions<Op> = RequiredUnlessNever<'path', PathParameters<Op>> & {
  query?: QueryParameters<Op>;
};

export interface TransportOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** In milliseconds. 0 disables the timeout. */
  timeout?: number;
  /** Required for a route that returns bytes. */
  responseType?: 'arraybuffer';
}

type RequestOptions<Op> = UrlOptions<Op> &
  RequiredUnlessNever<'body', RequestBody<Op>> &
  TransportOptions;

export type RequestFunction<Method extends HttpMethod> = <Path extends PathFor<Method>>(
  pathTemplate: Path,
  ...options: object extends RequestOptions<Operation<Method, Path>>
    ? [RequestOptions<Operation<Method, Path>>?]
    : [RequestOptions<Operation<Method, Path>>]
) => Promise<ResponseBody<Operation<Method, Path>>>;
