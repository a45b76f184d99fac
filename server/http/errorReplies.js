import { ApiError } from '../errors.js';

const CODE_OF_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type' };

function asApiError(error, log) {
  if (error instanceof ApiError) return error;
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(CODE_OF_STATUS[error.statusCode] ?? 'bad_request', error.message);
  }
  log.error({ err: error }, 'request failed');
  return new ApiError('server_error', 'The server could not do this. Its log says why.');
}

// Gives Fastify's own refusals the same shape as ours.
export function replyWithError(error, request, reply) {
  const { statusCode, code, message } = asApiError(error, request.log);
  return reply.code(statusCode).type('application/json').send({ error: code, message });
}
