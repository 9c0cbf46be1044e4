import { PROVIDER_TIMEOUT_MS } from '../../../http/post-form.js';
import { playSubscriptionSchema, type PlaySubscription } from './play-store.schemas.js';
import { ServiceAccount, type ServiceAccountKey } from './service-account.js';

export const PLAY_DEVELOPER_API_URL = 'https://androidpublisher.googleapis.com';

// A token that is malformed, unknown, from another app, or expired for more than 60 days.
const INVALID_TOKEN_STATUSES = [400, 404, 410];

export interface PlayDeveloperOptions {
  apiUrl: string;
  packageName: string;
  serviceAccountKey: ServiceAccountKey;
}

export class PlayDeveloperClient {
  private readonly purchasesUrl: string;
  private readonly serviceAccount: ServiceAccount;

  constructor({ apiUrl, packageName, serviceAccountKey }: PlayDeveloperOptions) {
    this.purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
    this.serviceAccount = new ServiceAccount(serviceAccountKey);
  }

  /** Returns null when Google does not accept `purchaseToken`. */
  async getSubscription(purchaseToken: string): Promise<PlaySubscription | null> {
    const path = `/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await this.sendRequest('GET', path);
    if (INVALID_TOKEN_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`subscriptionsv2.get returned status ${response.status}`);
    return playSubscriptionSchema.parse(await response.json());
  }

  async acknowledgeSubscription(productId: string, purchaseToken: string): Promise<void> {
    const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await this.sendRequest('POST', `${path}:acknowledge`);
    if (!response.ok) {
      throw new Error(`subscriptions.acknowledge returned status ${response.status}`);
    }
  }

  private async sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    return fetch(`${this.purchasesUrl}${path}`, {
      method,
      headers: { Authorization: `Bearer ${await this.serviceAccount.getAccessToken()}` },
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
  }
}
