import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import express, { type Express } from 'express';
import { SignJWT, type JWTPayload } from 'jose';
import { onTestFinished } from 'vitest';
import { getPort } from './get-port.js';

const KEY_ID = 'test-key';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** An OpenID provider on a loopback port. A test adds its other endpoints to `app`. */
export interface LocalTokenIssuer {
  app: Express;
  url: string;
  keysUrl: string;
  signIdToken(claims: JWTPayload): Promise<string>;
}

/** The server stops when the current test finishes. */
export async function startTokenIssuer(defaultClaims: JWTPayload): Promise<LocalTokenIssuer> {
  const app = express().use(express.urlencoded());
  app.get('/auth/keys', (_request, response) => {
    response.json({ keys: [{ ...publicKey.export({ format: 'jwk' }), kid: KEY_ID }] });
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });

  const url = `http://127.0.0.1:${getPort(server)}`;
  const exp = Math.floor(Date.now() / 1000) + 600;
  return {
    app,
    url,
    keysUrl: `${url}/auth/keys`,
    signIdToken: (claims) =>
      new SignJWT({ exp, ...defaultClaims, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
        .sign(privateKey),
  };
}
