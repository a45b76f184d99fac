// A proxy or a captive portal can answer with any status, so a code counts only with its own status.
const STATUS_OF_CODE = {
  bad_request: 400,
  unauthorized: 401,
  sign_in_failed: 401,
  wrong_account: 403,
  https_required: 403,
  not_found: 404,
  server_restored: 409,
  google_in_use: 409,
  account_deleted: 410,
  unsupported_type: 415,
};

// `code` is one of the above, or unreachable, bad_reply, too_large, too_many_requests or server_error.
export class ApiError extends Error {
  constructor(code, retryAfterMs = 0) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

function codeOf(status, claimed) {
  if (STATUS_OF_CODE[claimed] === status) return claimed;
  if (status === 413) return 'too_large';
  if (status === 429) return 'too_many_requests';
  return status >= 500 || status === 408 ? 'server_error' : 'bad_reply';
}

export const refusalOf = (status, body, retryAfter) =>
  new ApiError(codeOf(status, body?.error), Number(retryAfter) * 1000 || 0);

export const hasCode = (error, ...codes) => error instanceof ApiError && codes.includes(error.code);
