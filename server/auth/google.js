import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { googleIdentity } from '../accounts/identity.js';
import { ApiError } from '../errors.js';
import { hashOf, newSecret } from './secrets.js';

const NONCE_LIFETIME_MS = 10 * 60 * 1000;
const CLOCK_TOLERANCE_S = 60;

// The faults that are the token's. Any other, such as Google being unreachable, is the server's.
const TOKEN_FAULTS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export const googleSettings = (clientId) => ({
  clientId,
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
});

// Null without a client id, because with no audience to check, any app's token would be accepted.
export function createGoogleSignIn({ db, clock }, settings) {
  if (!settings?.clientId) return null;
  const { clientId, issuers, keysUrl, authorizeUrl } = settings;
  const keys = createRemoteJWKSet(new URL(keysUrl));

  async function verifiedClaims(idToken) {
    try {
      const { payload } = await jwtVerify(idToken, keys, {
        algorithms: ['RS256'],
        issuer: issuers,
        audience: clientId,
        requiredClaims: ['sub', 'exp', 'nonce'],
        currentDate: new Date(clock()),
        clockTolerance: CLOCK_TOLERANCE_S,
      });
      return payload;
    } catch (error) {
      if (!TOKEN_FAULTS.some((fault) => error instanceof fault)) throw error;
      throw new ApiError('sign_in_failed', `The ID token was refused: ${error.message}`);
    }
  }

  async function spendNonce(nonce) {
    const { numDeletedRows } = await db
      .deleteFrom('nonces')
      .where('hash', '=', hashOf(nonce))
      .where('expiresAt', '>', clock())
      .executeTakeFirst();
    if (!numDeletedRows) throw new ApiError('sign_in_failed', 'The nonce is unknown, used or expired.');
  }

  return {
    forDevices: { clientId, authorizeUrl },

    async issueNonce() {
      const nonce = newSecret();
      await db.deleteFrom('nonces').where('expiresAt', '<=', clock()).execute();
      await db
        .insertInto('nonces')
        .values({ hash: hashOf(nonce), expiresAt: clock() + NONCE_LIFETIME_MS })
        .execute();
      return nonce;
    },

    // The address is only shown back to the user, and is never stored.
    async userOf(idToken) {
      const { sub, nonce, email = null } = await verifiedClaims(idToken);
      await spendNonce(String(nonce));
      return { identity: googleIdentity(sub), email };
    },
  };
}
