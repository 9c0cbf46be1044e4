export const PROVIDER_TIMEOUT_MS = 10_000;

/** Posts form fields to an OAuth endpoint. Rejects unless the status is 2xx. */
export async function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned status ${response.status}: ${await response.text()}`);
  }
  return response;
}
