import { hasText } from './http.js';

// The calls that need no token.
export function createSignInApi(http) {
  const post = async (url, data, expect) => (await http({ method: 'post', url, data, expect })).data;
  const isSession = hasText('token', 'refreshToken', 'deviceCode');
  const isMethods = ({ data }) => typeof data?.ownerLink === 'boolean';

  return {
    methods: async () => (await http({ url: '/auth/methods', expect: isMethods })).data,
    nonce: async () => (await post('/auth/nonce', {}, hasText('nonce'))).nonce,
    byLink: (secret, held) => post('/auth/link', { secret, held }, isSession),
    byGoogle: (idToken, held) => post('/auth/google', { idToken, held }, isSession),
    refresh: (refreshToken) => post('/auth/refresh', { refreshToken }, hasText('token', 'refreshToken')),
  };
}
