import { PROTOCOL_VERSION, TIME_HEADER, VERSION_HEADER, versionIn } from '../../core/sync/protocol.js';
import { ApiError, hasCode, refusalOf } from './ApiError.js';

const TIMEOUT_MS = 20_000;

function errorBody({ data, config }) {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function failureOf(response, expect) {
  const { status, headers } = response;
  if (status >= 300) return refusalOf(status, errorBody(response), headers['retry-after']);
  return expect(response) ? null : new ApiError('bad_reply');
}

// A version 1 server can't say that it is too old: it answers a pull, and refuses the type of a push.
const isSyncWithOlderServer = ({ url }, { headers }, failure) =>
  url.startsWith('/sync/') &&
  versionIn(headers) < PROTOCOL_VERSION &&
  (!failure || hasCode(failure, 'unsupported_type'));

// Sends one axios request to the server. `expect` tells the server's reply from a captive portal's page.
// Every failure is an ApiError. The response gains `serverTimeMs`, which a version 1 server leaves null.
export const createHttp =
  ({ serverUrl, adapter }) =>
  async ({ expect, ...request }) => {
    let response;
    try {
      const { default: axios } = await import('axios');
      response = await axios.request({
        baseURL: serverUrl,
        adapter,
        timeout: TIMEOUT_MS,
        validateStatus: null,
        ...request,
        headers: { ...request.headers, [VERSION_HEADER]: PROTOCOL_VERSION },
      });
    } catch {
      throw new ApiError('unreachable');
    }
    const failure = failureOf(response, expect);
    if (isSyncWithOlderServer(request, response, failure)) throw new ApiError('server_too_old');
    if (failure) throw failure;
    return { ...response, serverTimeMs: Number(response.headers[TIME_HEADER]) || null };
  };

export const hasText =
  (...names) =>
  ({ data }) =>
    names.every((name) => typeof data?.[name] === 'string');

export const isEmpty = ({ status }) => status === 204;
