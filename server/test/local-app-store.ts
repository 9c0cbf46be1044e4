import 'reflect-metadata';
import { randomUUID, webcrypto } from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';
import { AppStoreGateway } from '../src/modules/billing/apple/app-store-gateway.js';
import {
  INTERMEDIATE_EXTENSION_OID,
  LEAF_EXTENSION_OID,
} from '../src/modules/billing/apple/signed-data.js';
import { DAY_MS } from '../src/units.js';

const BUNDLE_ID = 'com.example.pleat';
const APP_APPLE_ID = 1234567890;
const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

interface Signer {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

export interface ChainOptions {
  leafOid?: string;
  intermediateOid?: string;
  isIntermediateAuthority?: boolean;
}

async function createSigner(
  name: string,
  extensions: Extension[],
  issuer?: Signer,
): Promise<Signer> {
  const keys = await webcrypto.subtle.generateKey(KEY_ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(Date.now() - 365 * DAY_MS),
    notAfter: new Date(Date.now() + 365 * DAY_MS),
    signingAlgorithm: KEY_ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    extensions,
  });
  return { certificate, privateKey: keys.privateKey };
}

/** Signs transactions and notifications in the App Store's format with a generated chain. */
export class LocalAppStore {
  private constructor(
    readonly rootCertificatePem: string,
    readonly x5c: string[],
    private readonly leafKey: webcrypto.CryptoKey,
  ) {}

  static async create({
    leafOid = LEAF_EXTENSION_OID,
    intermediateOid = INTERMEDIATE_EXTENSION_OID,
    isIntermediateAuthority = true,
  }: ChainOptions = {}): Promise<LocalAppStore> {
    const root = await createSigner('Root', [new BasicConstraintsExtension(true)]);
    const intermediateExtensions = [
      new BasicConstraintsExtension(isIntermediateAuthority),
      new Extension(intermediateOid, false, DER_NULL),
    ];
    const intermediate = await createSigner('Intermediate', intermediateExtensions, root);
    const leaf = await createSigner(
      'Leaf',
      [new Extension(leafOid, false, DER_NULL)],
      intermediate,
    );
    const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
    return new LocalAppStore(root.certificate.toString('pem'), x5c, leaf.privateKey);
  }

  createGateway({ acceptsSandbox = false } = {}): AppStoreGateway {
    const { rootCertificatePem } = this;
    return new AppStoreGateway({
      bundleId: BUNDLE_ID,
      appAppleId: APP_APPLE_ID,
      rootCertificatePem,
      acceptsSandbox,
    });
  }

  signPayload(payload: JWTPayload, x5c: string[] = this.x5c): Promise<string> {
    return new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(this.leafKey);
  }

  signTransaction(fields: JWTPayload = {}): Promise<string> {
    return this.signPayload({
      bundleId: BUNDLE_ID,
      environment: 'Production',
      originalTransactionId: randomUUID(),
      productId: 'pleat.plus.monthly',
      purchaseDate: Date.now(),
      expiresDate: Date.now() + 30 * DAY_MS,
      ...fields,
    });
  }

  async createNotificationBody(data: JWTPayload): Promise<{ signedPayload: string }> {
    const signedPayload = await this.signPayload({
      notificationUUID: randomUUID(),
      data: { bundleId: BUNDLE_ID, environment: 'Production', appAppleId: APP_APPLE_ID, ...data },
    });
    return { signedPayload };
  }
}
