import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { postForm } from '../../../http/post-form.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REFRESH_MARGIN_SECONDS = 60;

/** The fields that we use of a service account's JSON key file. */
export const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccountKey = z.infer<typeof serviceAccountKeySchema>;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Obtains access tokens for the Play Developer API with the JWT bearer grant (RFC 7523). */
export class ServiceAccount {
  private readonly privateKey: KeyObject;
  private cachedToken: { value: string; refreshAtMs: number } | null = null;

  constructor(private readonly key: ServiceAccountKey) {
    this.privateKey = createPrivateKey(key.private_key);
  }

  async getAccessToken(): Promise<string> {
    if (this.cachedToken && Date.now() < this.cachedToken.refreshAtMs) {
      return this.cachedToken.value;
    }
    const response = await postForm(this.key.token_uri, {
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await this.createAssertion(),
    });
    const token = tokenResponseSchema.parse(await response.json());
    const refreshAtMs = Date.now() + (token.expires_in - REFRESH_MARGIN_SECONDS) * 1000;
    this.cachedToken = { value: token.access_token, refreshAtMs };
    return token.access_token;
  }

  private createAssertion(): Promise<string> {
    return new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(this.key.client_email)
      .setAudience(this.key.token_uri)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(this.privateKey);
  }
}
