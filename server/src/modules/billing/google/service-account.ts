import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { postForm } from '../../../http/post-form.js';
import { SECOND_MS } from '../../../units.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REFRESH_MARGIN_SECONDS = 60;

export interface ServiceAccountKey {
  email: string;
  privateKeyPem: string;
  tokenUrl: string;
}

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Obtains access tokens for the Play Developer API with the JWT bearer grant (RFC 7523). */
export class ServiceAccount {
  private readonly privateKey: KeyObject;
  private cachedToken: { value: string; refreshAtMs: number } | null = null;

  constructor(private readonly key: ServiceAccountKey) {
    this.privateKey = createPrivateKey(key.privateKeyPem);
  }

  async getAccessToken(): Promise<string> {
    if (this.cachedToken && Date.now() < this.cachedToken.refreshAtMs) {
      return this.cachedToken.value;
    }
    const response = await postForm(this.key.tokenUrl, {
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion: await this.createAssertion(),
    });
    const token = tokenResponseSchema.parse(await response.json());
    const refreshAtMs = Date.now() + (token.expires_in - REFRESH_MARGIN_SECONDS) * SECOND_MS;
    this.cachedToken = { value: token.access_token, refreshAtMs };
    return token.access_token;
  }

  private createAssertion(): Promise<string> {
    return new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(this.key.email)
      .setAudience(this.key.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(this.privateKey);
  }
}
