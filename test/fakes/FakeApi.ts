interface RecordedRequest {
  route: string;
  query: Record<string, string>;
  body: Record<string, unknown> | null;
}

type Handler = (request: RecordedRequest) => unknown;

export function createProblemResponse(status: number, code: string) {
  const headers = { 'Content-Type': 'application/problem+json' };
  return new Response(JSON.stringify({ title: code, status, code, detail: code }), {
    status,
    headers,
  });
}

/** A `fetch` for screen tests. A route without a handler fails as it does offline. */
export class FakeApi {
  readonly requests: RecordedRequest[] = [];
  private readonly handlers = new Map<string, Handler>();

  /** `route` is `GET /weather`. The handler returns a `Response`, a JSON body, or nothing for 204. */
  handle(route: string, handler: Handler) {
    this.handlers.set(route, handler);
    return this;
  }

  readonly fetch: typeof fetch = async (input) => {
    const request = input as Request;
    const url = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recordedRequest = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body:
        isJson && request.method !== 'GET' ? JSON.parse((await request.text()) || 'null') : null,
    };
    this.requests.push(recordedRequest);

    const handler = this.handlers.get(recordedRequest.route);
    if (!handler) throw new TypeError(`Network request failed: ${recordedRequest.route}`);
    const result = await handler(recordedRequest);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  };
}
