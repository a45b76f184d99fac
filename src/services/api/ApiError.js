import { ERROR_STATUS } from '../../core/sync/protocol.js';

// `code` is one of the server's, or unreachable or bad_reply.
export class ApiError extends Error {
  constructor(code, retryAfterMs = 0) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

// A proxy or a captive portal can answer with any status, so a code counts only with its own status.
function codeOf(status, claimed) {
  if (ERROR_STATUS[claimed] === status) return claimed;
  if (status === 413) return 'too_large';
  if (status === 429) return 'too_many_requests';
  return status >= 500 || status === 408 ? 'server_error' : 'bad_reply';
}

export const refusalOf = (status, body, retryAfter) =>
  new ApiError(codeOf(status, body?.error), Number(retryAfter) * 1000 || 0);

export const hasCode = (error, ...codes) => error instanceof ApiError && codes.includes(error.code);
