import { hasCode } from './ApiError.js';
import { createSignInApi } from './signInApi.js';

// Adds the token to each request, and refreshes it once on a 401. `onEnded` hears why the session is over.
export function createAuthorizedHttp({ http, tokens, onEnded }) {
  let refreshing = null;

  async function refresh() {
    try {
      await tokens.save(await createSignInApi(http).refresh(await tokens.refreshToken()));
    } finally {
      refreshing = null;
    }
  }

  const send = (request, token) =>
    http({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });

  async function sendRefreshing(request) {
    const token = tokens.token();
    try {
      return await send(request, token);
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) throw error;
    }
    // Calls that fail together share one refresh.
    if (tokens.token() === token) await (refreshing ??= refresh());
    return send(request, tokens.token());
  }

  return async (request) => {
    try {
      return await sendRefreshing(request);
    } catch (error) {
      if (hasCode(error, 'account_deleted')) await onEnded('deleted');
      if (hasCode(error, 'other_shop')) await onEnded('otherShop');
      if (hasCode(error, 'unauthorized', 'wrong_account')) await onEnded('expired');
      throw error;
    }
  };
}
