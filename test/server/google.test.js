import assert from 'node:assert/strict';
import { it } from 'node:test';
import { generateKeyPair, SignJWT, UnsecuredJWT, decodeJwt } from 'jose';
import { assertRefused, bodyOf } from './support/apiClient.js';
import { describeOnEachEngine } from './support/engines.js';
import { movableClock, openGoogleServer, openIssuer, openServer } from './support/testServer.js';

describeOnEachEngine('Google sign-in', (newStorage) => {
  it('keys the account on the subject, not the e-mail address', async (t) => {
    const server = await openGoogleServer(t, await newStorage(t));
    const accountOf = async (claims) => {
      const idToken = await server.issuer.idToken({ ...claims, nonce: await server.nonce() });
      return bodyOf(await server.post('/auth/google', { idToken })).account.id;
    };
    const asha = await accountOf({ sub: '1', email: 'shop@example.com' });
    assert.equal(await accountOf({ sub: '1', email: 'new@example.com' }), asha);
    assert.notEqual(await accountOf({ sub: '2', email: 'shop@example.com' }), asha);
  });

  it("refuses a token that is expired, wrongly signed, another app's or not Google's", async (t) => {
    const clock = movableClock();
    const server = await openGoogleServer(t, { ...(await newStorage(t)), clock });
    const { issuer } = server;
    const good = { sub: 'asha', nonce: await server.nonce() };
    const claims = decodeJwt(await issuer.idToken(good));
    const badTokens = {
      expired: issuer.idToken({ ...good, exp: clock() / 1000 - 120 }),
      endless: issuer.idToken({ ...good, exp: undefined }),
      otherApp: issuer.idToken({ ...good, aud: 'other.apps.googleusercontent.com' }),
      otherIssuer: issuer.idToken({ ...good, iss: 'https://issuer.example' }),
      otherKey: issuer.idToken(good, (await generateKeyPair('RS256')).privateKey),
      unsigned: new UnsecuredJWT(claims).encode(),
      symmetric: new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
      nobody: issuer.idToken({ ...good, sub: undefined }),
      noNonce: issuer.idToken({ ...good, nonce: undefined }),
      ownNonce: issuer.idToken({ ...good, nonce: 'made up' }),
      garbage: 'a.b.c',
    };
    for (const [name, idToken] of Object.entries(badTokens)) {
      const { status, body } = await server.post('/auth/google', { idToken: await idToken });
      assert.deepEqual([name, status, body.error], [name, 401, 'sign_in_failed']);
    }
    assert.equal((await server.post('/auth/google', { idToken: await issuer.idToken(good) })).status, 200);
  });

  it('takes a nonce once, and for ten minutes', async (t) => {
    const clock = movableClock();
    const server = await openGoogleServer(t, { ...(await newStorage(t)), clock });
    const newToken = async () => ({
      idToken: await server.issuer.idToken({ sub: 'asha', nonce: await server.nonce() }),
    });

    const replayed = await newToken();
    const replies = await Promise.all([1, 2, 3].map(() => server.post('/auth/google', replayed)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401, 401]);

    const late = await newToken();
    clock.advanceMinutes(11);
    assertRefused(await server.post('/auth/google', late), 401, 'sign_in_failed');
  });

  it('gives a lost account back to its owner, and to nobody else on that device', async (t) => {
    const { held } = await (await openGoogleServer(t)).user('asha');
    const server = await openGoogleServer(t, await newStorage(t));

    assert.notEqual((await server.user('bala', held)).account.id, held.accountId);
    assert.deepEqual((await server.user('asha', held)).held, held);
    assert.equal((await server.user('asha')).deviceCode, 'F7');
    assert.notEqual((await server.user('chitra', held)).account.id, held.accountId);
  });
});

it('turns the Google routes off without a client id', async (t) => {
  const issuer = await openIssuer(t);
  const server = await openServer(t, { inMemory: true, google: { ...issuer.settings, clientId: undefined } });
  const idToken = await issuer.idToken({ sub: 'asha', nonce: 'any' });
  assertRefused(await server.post('/auth/nonce'), 404, 'not_found');
  assertRefused(await server.post('/auth/google', { idToken }), 404, 'not_found');
  assertRefused(
    await (await server.owner()).call('POST', '/auth/attach-google', { json: { idToken } }),
    404,
    'not_found',
  );
});

it('tells devices the client id', async (t) => {
  const { call, issuer } = await openGoogleServer(t);
  const { clientId, authorizeUrl } = issuer.settings;
  assert.deepEqual(bodyOf(await call('GET', '/auth/methods')), {
    ownerLink: false,
    google: { clientId, authorizeUrl },
  });
});

it("blames itself, not the token, when it can't fetch Google's keys", async (t) => {
  const issuer = await openIssuer(t);
  const google = { ...issuer.settings, keysUrl: `${issuer.origin}/missing` };
  const server = await openServer(t, { inMemory: true, logLevel: 'silent', google });
  const idToken = await issuer.idToken({ sub: 'asha', nonce: await server.nonce() });
  assertRefused(await server.post('/auth/google', { idToken }), 500, 'server_error');
});
