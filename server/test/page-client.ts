import request, { type Response, type Test } from 'supertest';

/** Browses the web pages with cookies and CSRF tokens. supertest's agent omits Secure cookies. */
export class PageClient {
  readonly cookies = new Map<string, string>();
  private csrfToken = '';

  constructor(private readonly serverUrl: string) {}

  get(path: string): Promise<Response> {
    return this.send(request(this.serverUrl).get(path));
  }

  /** Posts `fields` with the CSRF token of the last page that had a form. */
  submit(path: string, fields: Record<string, string> = {}): Promise<Response> {
    const form = { csrfToken: this.csrfToken, ...fields };
    return this.send(request(this.serverUrl).post(path).type('form').send(form));
  }

  private async send(pendingRequest: Test): Promise<Response> {
    const cookieHeader = [...this.cookies].map(([name, value]) => `${name}=${value}`).join('; ');
    const response = await pendingRequest.set('Cookie', cookieHeader);
    for (const cookie of response.get('Set-Cookie') ?? []) {
      const [name, value] = cookie.split(';')[0].split('=');
      this.cookies.set(name, value);
    }
    this.csrfToken = /name="csrfToken" value="([^"]+)"/.exec(response.text)?.[1] ?? this.csrfToken;
    return response;
  }
}
