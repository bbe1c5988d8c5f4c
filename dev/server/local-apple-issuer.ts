import { APPLE_ISSUER } from '@anouta/server/accounts/apple-sign-in-rules';
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';

const TOKEN_SECONDS = 600;
const KEY_HEADER = { alg: 'RS256', kid: 'local' };

export interface LocalAppleIssuer {
  getAppleKey: JWTVerifyGetKey;
  /** `claims` overrides those of a valid token. */
  signIdentityToken(claims: JWTPayload): Promise<string>;
}

/** Stands in for Apple's identity service, with a key pair of its own. */
export async function createLocalAppleIssuer(bundleId: string): Promise<LocalAppleIssuer> {
  const { publicKey, privateKey } = await generateKeyPair(KEY_HEADER.alg);
  return {
    getAppleKey: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), ...KEY_HEADER }] }),
    signIdentityToken(claims) {
      const exp = Math.floor(Date.now() / 1000) + TOKEN_SECONDS;
      return new SignJWT({
        iss: APPLE_ISSUER,
        aud: bundleId,
        sub: 'local-apple-user',
        exp,
        ...claims,
      })
        .setProtectedHeader(KEY_HEADER)
        .sign(privateKey);
    },
  };
}
