import { InputError } from '../InputError.js';
import { parseOwnerLink } from './protocol.js';

const ADDRESS = /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?)(:\d{1,5})?(?:[/#]\S*)?$/i;
const LOOPBACK = ['localhost', '127.0.0.1'];

export const isLoopbackUrl = (url) => LOOPBACK.includes(ADDRESS.exec(url)?.[2]);

// The { origin, secret } of a server's address or owner link. Only a link has a secret.
export function parseServerAddress(text) {
  const match = ADDRESS.exec(text.trim());
  if (!match) throw new InputError('signIn.badAddress');
  const [scheme = 'https', host, port = ''] = match.slice(1).map((part) => part?.toLowerCase());
  if (scheme === 'http' && !LOOPBACK.includes(host)) throw new InputError('serverProblems.https_required');
  return { origin: `${scheme}://${host}${port}`, secret: parseOwnerLink(text)?.secret ?? null };
}

export function parseOwnerSecret(text) {
  const link = parseOwnerLink(text);
  if (!link) throw new InputError('signIn.badLink');
  return link.secret;
}
