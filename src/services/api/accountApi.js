import { IMAGE_TYPES, PUSH_TYPE } from '../../core/sync/protocol.js';
import { hasText, isEmpty } from './http.js';

// Long enough for an import or a photo on a 2G link.
const TRANSFER_TIMEOUT_MS = 180_000;
// The owner is waiting, and signing out goes ahead without an answer.
const SIGN_OUT_TIMEOUT_MS = 5_000;
const QUICK_BYTES = 100_000;

const isPage = (response) => hasText('mark', 'cursor')(response) && response.data.tables !== undefined;

// The calls of one signed-in account. docs/api.md describes them.
export function createAccountApi({ authorizedHttp: http, clock, device: { accountId } }) {
  const json = async (request) => (await clock.learnFrom(() => http(request))).data;
  const upload = (url, data, type, more) =>
    json({
      method: 'post',
      url,
      data,
      headers: { 'Content-Type': type },
      transformRequest: [],
      ...((data.length ?? data.byteLength) > QUICK_BYTES && { timeout: TRANSFER_TIMEOUT_MS }),
      ...more,
    });

  return {
    // Each group is JSON text already, as the outbox holds it.
    push({ mark, cursor, groups }) {
      const head = JSON.stringify({ accountId, mark, since: cursor }).slice(0, -1);
      return upload('/sync/push', `${head},"groups":[${groups.join(',')}]}`, PUSH_TYPE, {
        expect: (reply) => hasText('mark', 'cursor')(reply) && reply.data.groups?.length === groups.length,
      });
    },

    // An empty push, which is refused unless the server still has the commit at `mark`.
    checkMark: (mark) =>
      upload('/sync/push', JSON.stringify({ accountId, mark, groups: [] }), PUSH_TYPE, {
        timeout: SIGN_OUT_TIMEOUT_MS,
        expect: hasText('mark'),
      }),

    pull: ({ mark, cursor, tables, limit }) =>
      json({
        url: '/sync/pull',
        params: { accountId, mark, since: cursor, tables: tables?.join(','), limit },
        timeout: TRANSFER_TIMEOUT_MS,
        expect: isPage,
      }),

    uploadImage: (id, type, arrayBuffer) =>
      upload('/media', arrayBuffer, type, { params: { id }, expect: hasText('id') }),

    async downloadImage(id) {
      const { data, headers } = await http({
        url: `/media/${encodeURIComponent(id)}`,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
        expect: (reply) => IMAGE_TYPES.includes(reply.headers['content-type']),
      });
      return { type: headers['content-type'], bytes: new Uint8Array(data) };
    },

    describe: () => json({ url: '/account', expect: hasText('id', 'signIn') }),
    attachGoogle: (idToken) =>
      json({ method: 'post', url: '/auth/attach-google', data: { idToken }, expect: hasText('signIn') }),
    signOut: () =>
      json({
        method: 'post',
        url: '/auth/sign-out',
        data: {},
        timeout: SIGN_OUT_TIMEOUT_MS,
        expect: isEmpty,
      }),
    signOutOthers: () => json({ method: 'post', url: '/auth/sign-out-others', data: {}, expect: isEmpty }),
    deleteAccount: () => json({ method: 'delete', url: '/account', expect: isEmpty }),
  };
}
