import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify, type JWTPayload } from 'jose';
import { PlayStoreGateway } from '../src/modules/billing/google/play-store-gateway.js';
import { startTokenIssuer, type LocalTokenIssuer } from './local-token-issuer.js';

const PACKAGE_NAME = 'com.example.pleat';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const ACCESS_TOKEN = 'test-access-token';
const PUSH = { audience: 'https://pleat.example/push', serviceAccountEmail: 'push@example.com' };
const serviceAccountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const PLAY_EXPIRY_TIME = '2099-01-01T00:00:00.000Z';

/** Google's token endpoint, key set and Play Developer API on a loopback port. */
export class LocalPlayStore {
  readonly gateway: PlayStoreGateway;
  readonly acknowledgedTokens: string[] = [];
  tokenRequestCount = 0;
  /** When set, the Play Developer API answers every request with this status. */
  errorStatus: number | null = null;
  private readonly subscriptions = new Map<string, object>();

  private constructor(private readonly issuer: LocalTokenIssuer) {
    this.addTokenRoute();
    this.addPurchaseRoutes();
    this.gateway = new PlayStoreGateway({
      apiUrl: issuer.url,
      packageName: PACKAGE_NAME,
      serviceAccountKey: {
        email: 'api@example.com',
        privateKeyPem: serviceAccountKeys.privateKey
          .export({ type: 'pkcs8', format: 'pem' })
          .toString(),
        tokenUrl: `${issuer.url}/token`,
      },
      push: { ...PUSH, keysUrl: issuer.keysUrl },
    });
  }

  static async start(): Promise<LocalPlayStore> {
    const issuer = await startTokenIssuer({
      iss: 'https://accounts.google.com',
      aud: PUSH.audience,
      sub: 'push',
      email: PUSH.serviceAccountEmail,
      email_verified: true,
    });
    return new LocalPlayStore(issuer);
  }

  /** Creates an active monthly subscription with `fields` and returns its purchase token. */
  createSubscription(fields: object = {}): string {
    const purchaseToken = randomUUID();
    this.subscriptions.set(purchaseToken, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [
        {
          productId: 'pleat.plus',
          expiryTime: PLAY_EXPIRY_TIME,
          offerDetails: { basePlanId: 'monthly' },
        },
      ],
      ...fields,
    });
    return purchaseToken;
  }

  updateSubscription(purchaseToken: string, fields: object): void {
    this.subscriptions.set(purchaseToken, { ...this.subscriptions.get(purchaseToken), ...fields });
  }

  createPushBody(notification: object): object {
    const json = JSON.stringify({ packageName: PACKAGE_NAME, ...notification });
    return { message: { data: Buffer.from(json).toString('base64'), messageId: randomUUID() } };
  }

  async createPushAuthorization(claims: JWTPayload = {}): Promise<string> {
    return `Bearer ${await this.issuer.signIdToken(claims)}`;
  }

  private addTokenRoute(): void {
    this.issuer.app.post('/token', async (request, response) => {
      this.tokenRequestCount += 1;
      const { payload } = await jwtVerify(request.body.assertion, serviceAccountKeys.publicKey, {
        issuer: 'api@example.com',
        audience: `${this.issuer.url}/token`,
      });
      const isValid =
        request.body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      if (isValid) response.json({ access_token: ACCESS_TOKEN, expires_in: 3599 });
      else response.sendStatus(400);
    });
  }

  private addPurchaseRoutes(): void {
    const { app } = this.issuer;
    app.use(PURCHASES_PATH, (request, response, next) => {
      if (request.get('Authorization') !== `Bearer ${ACCESS_TOKEN}`) response.sendStatus(401);
      else if (this.errorStatus) response.sendStatus(this.errorStatus);
      else next();
    });
    app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
      const subscription = this.subscriptions.get(request.params.token);
      if (subscription) response.json(subscription);
      else response.sendStatus(400);
    });
    app.post<{ token: string }>(
      `${PURCHASES_PATH}/subscriptions/pleat.plus/tokens/:token\\:acknowledge`,
      ({ params: { token } }, response) => {
        this.acknowledgedTokens.push(token);
        this.updateSubscription(token, {
          acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
        });
        response.sendStatus(204);
      },
    );
  }
}
