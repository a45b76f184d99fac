import { hasText, isEmpty } from './http.js';

// `copies` are the databases on this device, the latest first. Any of them may be the new arrival's.
const naming = ([held, ...heldEarlier]) => held && { held, heldEarlier };

// The calls that need no open shop.
export function createSignInApi(http) {
  const post = async (url, data, expect, headers) =>
    (await http({ method: 'post', url, data, expect, headers })).data;
  const as = (token) => ({ Authorization: `Bearer ${token}` });
  const isSession = hasText('token', 'refreshToken', 'deviceCode');
  const isMethods = ({ data }) => typeof data?.ownerLink === 'boolean';

  return {
    methods: async () => (await http({ url: '/auth/methods', expect: isMethods })).data,
    nonce: async () => (await post('/auth/nonce', {}, hasText('nonce'))).nonce,
    byLink: (secret, copies) => post('/auth/link', { secret, ...naming(copies) }, isSession),
    byGoogle: (idToken, copies) => post('/auth/google', { idToken, ...naming(copies) }, isSession),
    refresh: (refreshToken) => post('/auth/refresh', { refreshToken }, hasText('token', 'refreshToken')),
    checkCopy: (accountId) => post('/auth/check-copy', { accountId }, isEmpty),
    claimAccount: (token, originId) => post('/account/origin', { originId }, hasText('originId'), as(token)),
    signOut: (token) => post('/auth/sign-out', {}, isEmpty, as(token)),
  };
}
