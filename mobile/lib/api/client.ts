import { type AxiosRequestConfig, type AxiosResponse, create as createAxios } from 'axios';

import { i18n } from '@/lib/i18n';

import { createNetworkError, parseErrorResponse } from './errors';
import { readEventStream, type StreamOptions } from './eventStream';
import type { paths } from './generated';
import type {
  HttpMethod,
  Operation,
  PathFor,
  RequestFunction,
  TransportOptions,
  UrlOptions,
} from './types';

const REQUEST_TIMEOUT_MILLISECONDS = 30_000;

export interface ServerConnection {
  serverUrl: string;
  fetch: typeof globalThis.fetch;
}

/** Calls `sendRequest` with the Authorization header, and again if it throws `invalid_token`. */
type AuthorizeRequest = <Result>(
  sendRequest: (headers: Record<string, string>) => Promise<Result>,
) => Promise<Result>;

/** Every method rejects with an `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: RequestFunction<Method> } & {
  readStream: <Path extends PathFor<'get'>>(
    pathTemplate: Path,
    options: UrlOptions<Operation<'get', Path>> & StreamOptions,
  ) => Promise<void>;
  /** With `authorizeRequest`, for transfers that native code performs. */
  buildUrl: (pathTemplate: keyof paths, options?: UntypedUrlOptions) => string;
  authorizeRequest: AuthorizeRequest;
};

interface UntypedUrlOptions {
  path?: Record<string, string | number>;
  query?: unknown;
}

type UntypedRequestOptions = UntypedUrlOptions & TransportOptions & { body?: unknown };

/** On Android, expo/fetch resolves with the bytes received so far if the connection breaks. */
function parseResponse({ status, headers, data }: AxiosResponse<string | ArrayBuffer>): unknown {
  const isText = typeof data === 'string';
  if (status >= 300) {
    throw parseErrorResponse(status, isText ? data : new TextDecoder().decode(data));
  }
  if (status === 204) return undefined;
  if (isText) {
    try {
      return JSON.parse(data);
    } catch {
      throw createNetworkError(`body of length=${data.length} is not complete JSON`);
    }
  }
  if (data.byteLength < Number(headers['content-length'])) {
    throw createNetworkError(`body ended after byteLength=${data.byteLength}`);
  }
  return data;
}

export function createApiClient(
  { serverUrl, fetch }: ServerConnection,
  authorizeRequest: AuthorizeRequest = (sendRequest) => sendRequest({}),
): ApiClient {
  const http = createAxios({
    adapter: 'fetch',
    // Without these constructors axios hands the URL and the body directly to `fetch`.
    env: { fetch, Request: null, Response: null } as unknown as AxiosRequestConfig['env'],
    timeout: REQUEST_TIMEOUT_MILLISECONDS,
    // The server reads a list as a repeated parameter, without brackets.
    paramsSerializer: { indexes: null },
    responseType: 'text',
    validateStatus: null,
    withCredentials: false,
  });

  function buildUrl(pathTemplate: string, { path = {}, query }: UntypedUrlOptions = {}): string {
    const pathname = pathTemplate.replace(/{(\w+)}/g, (_, name: string) =>
      encodeURIComponent(String(path[name])),
    );
    return http.getUri({ url: serverUrl + pathname, params: query });
  }

  function sendRequest(
    method: HttpMethod,
    pathTemplate: string,
    { path, query, body, headers, ...config }: UntypedRequestOptions = {},
  ): Promise<unknown> {
    const contentType =
      body instanceof ArrayBuffer ? 'application/octet-stream' : 'application/json';
    return authorizeRequest(async (authorizationHeaders) => {
      const response = await http
        .request<string | ArrayBuffer>({
          ...config,
          method,
          url: buildUrl(pathTemplate, { path, query }),
          data: body,
          headers: {
            'Accept-Language': i18n.language,
            'Content-Type': contentType,
            ...authorizationHeaders,
            ...headers,
          },
        })
        .catch((error: unknown) => Promise.reject(createNetworkError(error)));
      return parseResponse(response);
    });
  }

  function bindMethod<Method extends HttpMethod>(method: Method): RequestFunction<Method> {
    return sendRequest.bind(null, method) as RequestFunction<Method>;
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    readStream: (pathTemplate, options) =>
      authorizeRequest((headers) =>
        readEventStream(
          fetch,
          buildUrl(pathTemplate, options as UntypedUrlOptions),
          headers,
          options,
        ),
      ),
    buildUrl,
    authorizeRequest,
  };
}
