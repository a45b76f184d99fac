import { ERROR_STATUS } from '../src/core/sync/protocol.js';

// A refusal that a device can act on. docs/api.md lists the codes.
export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
    this.statusCode = ERROR_STATUS[code];
  }
}

// Something that whoever runs the server must put right. The message is shown without a stack.
export class SetupError extends Error {}
