import type {
  HttpMethod,
  Operation,
  PathFor,
  PathParameters,
  RequestBody,
  ResponseBody,
  Schemas,
} from '@/lib/api/types';

export interface FakeRequest<Body = unknown, PathName extends PropertyKey = string> {
  /** The method and the path template, as in `put /uploads/{upload_id}/parts/{part_index}`. */
  route: string;
  path: Record<PathName, string>;
  query: URLSearchParams;
  headers: Headers;
  body: Body;
  signal: AbortSignal;
}

type HandlerResult<Op> = ResponseBody<Op> | Response;

type Handler<Op> = (
  request: FakeRequest<RequestBody<Op>, keyof PathParameters<Op>>,
) => HandlerResult<Op> | Promise<HandlerResult<Op>>;

/** Wraps every request. Throwing simulates a lost connection, before or after `handleRequest`. */
type Interceptor = (
  request: FakeRequest,
  handleRequest: () => Promise<Response>,
) => Promise<Response>;

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorCode'],
  details?: Partial<Schemas['ErrorResponse']>,
): Response {
  return Response.json({ code, message: code, ...details }, { status });
}

function convertResult(result: unknown): Response {
  if (result instanceof Response) return result;
  if (result instanceof ArrayBuffer) return new Response(result);
  return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
}

/** A `fetch` that dispatches to handlers, which are typed from the OpenAPI document. */
export class FakeRouter {
  readonly serverUrl = 'https://kastl.test';
  private readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, (request: FakeRequest) => unknown>();
  private readonly interceptors = new Set<Interceptor>();

  /** Sets or replaces the handler of a route. */
  setHandler<Method extends HttpMethod, Path extends PathFor<Method>>(
    method: Method,
    pathTemplate: Path,
    handler: Handler<Operation<Method, Path>>,
  ): void {
    this.handlers.set(`${method} ${pathTemplate}`, handler as (request: FakeRequest) => unknown);
  }

  /** Returns the function that removes the interceptor. */
  addInterceptor(interceptor: Interceptor): () => void {
    this.interceptors.add(interceptor);
    return () => this.interceptors.delete(interceptor);
  }

  /** The next request to `route` is processed, but its response is lost. */
  dropNextResponse(route: string): void {
    const removeInterceptor = this.addInterceptor(async (request, handleRequest) => {
      if (request.route !== route) return handleRequest();
      removeInterceptor();
      await handleRequest();
      throw new TypeError(`response of route=${route} was dropped`);
    });
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly fetch: typeof globalThis.fetch = async (input, init = {}) => {
    const url = new URL(String(input));
    const target = `${init.method?.toLowerCase() ?? 'get'} ${url.pathname}`;
    for (const [route, handler] of this.handlers) {
      const match = new RegExp(`^${route.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(target);
      if (!match) continue;
      const request: FakeRequest = {
        route,
        path: { ...match.groups },
        query: url.searchParams,
        headers: new Headers(init.headers),
        body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
        signal: init.signal ?? new AbortController().signal,
      };
      this.requests.push(request);
      let handleRequest = async (): Promise<Response> => convertResult(await handler(request));
      for (const interceptor of this.interceptors) {
        handleRequest = interceptor.bind(null, request, handleRequest);
      }
      return handleRequest();
    }
    return createErrorResponse(404, 'not_found');
  };
}
