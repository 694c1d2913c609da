import { createPrivateKey, hash } from 'node:crypto';
import {
  CompactEncrypt,
  compactDecrypt,
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  SignJWT,
} from 'jose';
import { z } from 'zod';
import { ApiError, unavailable } from '../../apiError.ts';
import type { Settings } from '../../settings.ts';

const APPLE = 'https://appleid.apple.com';
const ISSUERS = [APPLE, 'https://account.apple.com'];
const TIMEOUT_MS = 5000;

const claimsSchema = z.object({ sub: z.string().min(1), nonce: z.string() });
const grantSchema = z.object({ id_token: z.string(), refresh_token: z.string() });

export function appleRefusal(): ApiError {
  return new ApiError('sign_in_failed', 'Apple could not confirm this sign-in. Try again.');
}

export type IdentityVerifier = (identityToken: string) => Promise<z.infer<typeof claimsSchema>>;

export function identityVerifier({ APPLE_BASE_URL, APPLE_CLIENT_ID }: Settings): IdentityVerifier {
  const keys = createRemoteJWKSet(new URL(`${APPLE_BASE_URL}/auth/keys`), { timeoutDuration: TIMEOUT_MS });
  const findKey = (...request: Parameters<typeof keys>): ReturnType<typeof keys> =>
    keys(...request).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      throw unavailable('Apple cannot be reached right now. Try again in a moment.', error);
    });

  return async (identityToken) => {
    try {
      const { payload } = await jwtVerify(identityToken, findKey, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: APPLE_CLIENT_ID,
        requiredClaims: ['exp'],
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      throw error instanceof ApiError ? error : appleRefusal();
    }
  };
}

/** Refresh tokens go in and out encrypted; nothing else ever sees one in the clear. */
export interface AppleTokens {
  exchange(authorizationCode: string): Promise<{ subject: string | undefined; encryptedToken: string }>;
  revoke(encryptedToken: string): Promise<void>;
}

/** Undefined without the team's key, which both calls need. */
export function appleTokens(settings: Settings): AppleTokens | undefined {
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId } = settings;
  const { APPLE_PRIVATE_KEY: privateKey, APPLE_TOKEN_SECRET: secret } = settings;
  if (!clientId || !teamId || !privateKey || !secret) return undefined;
  const encryptionKey = hash('sha256', secret, 'buffer');

  const post = async (path: string, fields: Record<string, string>): Promise<Response> => {
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(createPrivateKey(privateKey));
    const response = await fetch(settings.APPLE_BASE_URL + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw Object.assign(new Error('Apple refused'), { code: `HTTP_${response.status}` });
    return response;
  };

  return {
    async exchange(code) {
      const response = await post('/auth/token', { grant_type: 'authorization_code', code });
      const grant = grantSchema.parse(await response.json());
      const encryptedToken = await new CompactEncrypt(Buffer.from(grant.refresh_token))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(encryptionKey);
      return { subject: decodeJwt(grant.id_token).sub, encryptedToken };
    },
    async revoke(encryptedToken) {
      const { plaintext } = await compactDecrypt(encryptedToken, encryptionKey);
      await post('/auth/revoke', {
        token: Buffer.from(plaintext).toString(),
        token_type_hint: 'refresh_token',
      });
    },
  };
}
