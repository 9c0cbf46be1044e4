import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../http/api-error.js';

export const GOOGLE_ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];
export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().toLowerCase().optional(),
  // Apple sends a boolean or the string "true" or "false".
  email_verified: z
    .unknown()
    .optional()
    .transform((value) => value === true || value === 'true'),
  hd: z.string().optional(),
  nonce: z.string().optional(),
});
export type IdTokenClaims = z.infer<typeof claimsSchema>;

export interface IdTokenRules {
  keys: JWTVerifyGetKey;
  issuer: string | string[];
  audience: string | string[];
}

/** The token is not authentic. A key server that is unreachable throws any other error. */
export class InvalidIdTokenError extends ApiError {
  constructor(detail: string, options?: ErrorOptions) {
    super('invalid_identity', detail, options);
  }
}

const INVALID_TOKEN_ERRORS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  z.ZodError,
];

/** Verifies the signature, issuer, audience and expiry of an OpenID Connect ID token. */
export async function verifyIdToken(
  idToken: string,
  { keys, issuer, audience }: IdTokenRules,
): Promise<IdTokenClaims> {
  try {
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['exp'],
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    if (!INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) throw error;
    throw new InvalidIdTokenError(`idToken is invalid: ${String(error)}`, { cause: error });
  }
}
