import { ApiError, refusalOf } from './ApiError.js';

const TIMEOUT_MS = 20_000;

function errorBody({ data, config }) {
  if (config.responseType !== 'arraybuffer') return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

// Sends one axios request to the server. `expect` tells the server's reply from a captive portal's page.
// Every failure is an ApiError.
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
      });
    } catch {
      throw new ApiError('unreachable');
    }
    if (response.status >= 300) {
      throw refusalOf(response.status, errorBody(response), response.headers['retry-after']);
    }
    if (!expect(response)) throw new ApiError('bad_reply');
    return response;
  };

export const hasText =
  (...names) =>
  ({ data }) =>
    names.every((name) => typeof data?.[name] === 'string');

export const isEmpty = ({ status }) => status === 204;
