// A stand-in for Google's sign-in, on loopback: its keys, its ID tokens and a page that asks who you are.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const CLIENT_ID = 'test-client.apps.googleusercontent.com';
const KEY_ID = 'test-key';

// The form keeps the request's query, as Google's does, and adds who signed in.
const AUTHORIZE_PAGE = `<!doctype html>
<html lang="en">
<title>Test sign-in</title>
<form method="post">
  <label>Google account <input name="sub" required autofocus></label>
  <button name="choice" value="continue">Continue</button>
  <button name="choice" value="cancel" formnovalidate>Cancel</button>
</form>
</html>`;

export async function startGoogleIssuer({ clock = Date.now } = {}) {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: 'RS256', use: 'sig' }];
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  // Any claim can be overridden, to make a token that must be refused.
  function idToken(claims, signingKey = privateKey) {
    const iat = Math.floor(clock() / 1000);
    return new SignJWT({ iss: origin, aud: CLIENT_ID, iat, exp: iat + 3600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(signingKey);
  }

  async function outcomeOf(query, form) {
    if (form.get('choice') === 'cancel') return { error: 'access_denied' };
    const isSound =
      query.get('response_type') === 'id_token' &&
      query.get('scope')?.split(' ').includes('openid') &&
      query.has('nonce') &&
      // Google refuses PKCE in a flow that has no code.
      !query.has('code_challenge_method');
    if (!isSound) return { error: 'invalid_request' };
    return {
      id_token: await idToken({
        sub: form.get('sub'),
        ...(query.get('scope').includes('email') && { email: `${form.get('sub')}@example.com` }),
        aud: query.get('client_id'),
        nonce: query.get('nonce'),
      }),
    };
  }

  async function answer(request, response) {
    const { pathname, searchParams: query } = new URL(request.url, origin);
    if (pathname === '/keys') {
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify({ keys }));
    } else if (pathname !== '/authorize') {
      response.writeHead(404).end();
    } else if (request.method === 'GET') {
      response.writeHead(200, { 'content-type': 'text/html' }).end(AUTHORIZE_PAGE);
    } else {
      const form = new URLSearchParams(Buffer.concat(await request.toArray()).toString());
      const fragment = new URLSearchParams({ state: query.get('state'), ...(await outcomeOf(query, form)) });
      response.writeHead(303, { location: `${query.get('redirect_uri')}#${fragment}` }).end();
    }
  }

  return {
    origin,
    // The server's `google` option.
    settings: {
      clientId: CLIENT_ID,
      issuers: [origin],
      keysUrl: `${origin}/keys`,
      authorizeUrl: `${origin}/authorize`,
    },
    idToken,
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
