import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { InvalidPurchaseError } from '../store-gateway.js';

// Apple's root also certifies keys of third parties. These extensions mark the App Store's own.
export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

const headerSchema = z.object({ x5c: z.tuple([z.base64(), z.base64(), z.base64()]) });
const payloadSchema = z.looseObject({ signedDate: z.int() });

/** Verifies a JWS from the App Store against the pinned `root` and returns its payload. */
export async function verifySignedData(jws: string, root: X509Certificate): Promise<unknown> {
  try {
    // The third certificate is the sender's claim of the root, and is ignored.
    const { x5c } = headerSchema.parse(decodeProtectedHeader(jws));
    const leaf = new X509Certificate(Buffer.from(x5c[0], 'base64'));
    const intermediate = new X509Certificate(Buffer.from(x5c[1], 'base64'));
    const payload = payloadSchema.parse(decodeJwt(jws));

    assertIssuedBy(intermediate, root);
    assertIssuedBy(leaf, intermediate);
    assertHasExtension(intermediate, INTERMEDIATE_EXTENSION_OID);
    assertHasExtension(leaf, LEAF_EXTENSION_OID);
    for (const certificate of [leaf, intermediate, root]) {
      assertValidAt(certificate, payload.signedDate);
    }
    await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    return payload;
  } catch (error) {
    // Every step above depends only on the input, so every failure means invalid input.
    throw new InvalidPurchaseError(`signed data is invalid: ${String(error)}`, { cause: error });
  }
}

function assertIssuedBy(certificate: X509Certificate, issuer: X509Certificate): void {
  if (!issuer.ca || !certificate.checkIssued(issuer) || !certificate.verify(issuer.publicKey)) {
    throw new Error(`${certificate.subject} is not issued by the authority ${issuer.subject}`);
  }
}

function assertHasExtension(certificate: X509Certificate, oid: string): void {
  // node:crypto does not expose private extensions.
  if (!new ParsedCertificate(certificate.toString()).getExtension(oid)) {
    throw new Error(`${certificate.subject} lacks extension ${oid}`);
  }
}

function assertValidAt(certificate: X509Certificate, signedDate: number): void {
  const isValid =
    Date.parse(certificate.validFrom) <= signedDate &&
    signedDate <= Date.parse(certificate.validTo);
  if (!isValid) throw new Error(`${certificate.subject} is not valid at signedDate ${signedDate}`);
}
