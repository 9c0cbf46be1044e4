import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from '../generated/api';
import type { Services } from '../services/Services';
import { ApiError, NetworkError } from './errors';

export type ApiClient = Client<paths>;

const DEFAULT_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  token?: string;
  timeoutMs?: number;
  /** Aborts every request of the client. */
  signal?: AbortSignal;
}

async function createApiError(response: Response): Promise<ApiError> {
  if (!response.headers.get('Content-Type')?.includes('application/problem+json')) {
    return new ApiError(response.status, null, response.statusText);
  }
  const problem: components['schemas']['Problem'] = await response.json();
  return new ApiError(response.status, problem.code, problem.detail);
}

/** Returns a typed client whose calls reject with `NetworkError` or `ApiError`. */
export function createApiClient(
  { apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>,
  { token, timeoutMs = DEFAULT_TIMEOUT_MS, signal: clientSignal }: ApiClientOptions = {},
): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = clientSignal ? AbortSignal.any([timeoutSignal, clientSignal]) : timeoutSignal;
    const response = await fetch(request, { signal }).catch((cause: unknown) => {
      throw new NetworkError(timeoutSignal.aborted, cause);
    });
    if (response.status >= 400) throw await createApiError(response);
    return response;
  }

  return createClient<paths>({
    baseUrl: apiUrl,
    fetch: sendRequest,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

/** Awaits a call of the client and returns its body. */
export async function readBody<Body>(
  call: Promise<{ data?: Body; response: Response }>,
): Promise<Body> {
  const { data, response } = await call.catch((error: unknown) => {
    if (error instanceof ApiError || error instanceof NetworkError) throw error;
    // `fetch` resolves with the headers, so a connection can still drop while the body is read.
    throw new NetworkError(false, error);
  });
  if (data === undefined) throw new Error(`Response with status ${response.status} has no body`);
  return data;
}
