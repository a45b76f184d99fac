import assert from 'node:assert/strict';
import { PROTOCOL_VERSION, VERSION_HEADER } from '../../../src/core/sync/protocol.js';

export function assertRefused(reply, status, code) {
  assert.deepEqual([reply.status, reply.body?.error], [status, code]);
}

export function bodyOf(reply) {
  assert.ok(reply.status < 300, `${reply.status} ${JSON.stringify(reply.body)}`);
  return reply.body;
}

// The API as plain calls. `send` takes { method, url, headers, body } and gives { status, headers, bytes }.
export function createApiClient(send) {
  async function call(method, url, { token, json, bytes, headers, version = PROTOCOL_VERSION } = {}) {
    const reply = await send({
      method,
      url,
      body: json === undefined ? bytes : JSON.stringify(json),
      headers: {
        ...(version && { [VERSION_HEADER]: String(version) }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const isJson = reply.headers['content-type']?.includes('json') && !reply.headers['content-encoding'];
    return { ...reply, body: isJson ? JSON.parse(reply.bytes) : undefined };
  }

  // A signed-in device, from a sign-in's answer.
  function deviceOf(session) {
    const { token, account, deviceCode } = session;
    const device = {
      ...session,
      held: { accountId: account.id, deviceCode },
      call: (method, url, options) => call(method, url, { token, ...options }),
      push: (groups, fields) =>
        device.call('POST', '/sync/push', {
          json: { accountId: account.id, groups: groups.map((rows, id) => ({ id, rows })), ...fields },
        }),
      pull: (query) => device.call('GET', `/sync/pull?${new URLSearchParams(query)}`),
      async pages(query) {
        const pages = [bodyOf(await device.pull(query))];
        while (pages.at(-1).more)
          pages.push(bodyOf(await device.pull({ ...query, since: pages.at(-1).cursor })));
        return pages;
      },
      rows: async (table) => (await device.pages()).flatMap((page) => page.tables[table] ?? []),
      upload: (id, bytes, type = 'image/jpeg') =>
        device.call('POST', `/media?id=${id}`, { bytes, headers: { 'content-type': type } }),
    };
    return device;
  }

  const post = (url, json) => call('POST', url, { json });
  const nonce = async () => bodyOf(await post('/auth/nonce')).nonce;
  return {
    call,
    post,
    nonce,
    deviceOf,
    refresh: (refreshToken) => post('/auth/refresh', { refreshToken }),
    signInByLink: async (secret, held) => deviceOf(bodyOf(await post('/auth/link', { secret, held }))),
    async signInWithGoogle(issuer, sub, held) {
      const idToken = await issuer.idToken({ sub, nonce: await nonce() });
      return deviceOf(bodyOf(await post('/auth/google', { idToken, held })));
    },
  };
}

export const clientAt = (origin) =>
  createApiClient(async ({ url, ...request }) => {
    const reply = await fetch(origin + url, request);
    const bytes = Buffer.from(await reply.arrayBuffer());
    // fetch has already unzipped the body.
    return { status: reply.status, headers: { 'content-type': reply.headers.get('content-type') }, bytes };
  });
