const STATUS = {
  bad_request: 400,
  unauthorized: 401,
  sign_in_failed: 401,
  wrong_account: 403,
  https_required: 403,
  not_found: 404,
  server_restored: 409,
  google_in_use: 409,
  account_deleted: 410,
  too_large: 413,
  unsupported_type: 415,
  too_many_requests: 429,
  server_error: 500,
};

// A refusal that a device can act on. docs/api.md lists the codes.
export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
    this.statusCode = STATUS[code];
  }
}

// Something that whoever runs the server must put right. The message is shown without a stack.
export class SetupError extends Error {}
