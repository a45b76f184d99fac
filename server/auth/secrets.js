import { createHash, randomBytes } from 'node:crypto';

export const newSecret = (bytes = 32) => randomBytes(bytes).toString('base64url');

// Shorter, since it goes into a QR code: 128 bits.
export const newLinkSecret = () => newSecret(16);

// Only hashes are stored. The secrets are random, so a fast hash is enough.
export const hashOf = (secret) => createHash('sha256').update(secret).digest('base64url');
