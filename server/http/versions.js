import { PROTOCOL_VERSION, TIME_HEADER, VERSION_HEADER, versionIn } from '../../src/core/sync/protocol.js';
import { ApiError } from '../errors.js';

export const stampReplies = (app, clock) =>
  app.addHook('onSend', (request, reply, payload, done) => {
    reply.headers({ [VERSION_HEADER]: PROTOCOL_VERSION, [TIME_HEADER]: clock() });
    done();
  });

// A route's hook, which lets in the versions from `oldest` to this server's own.
export const acceptVersionsFrom = (oldest) => async (request) => {
  const version = versionIn(request.headers);
  if (!Number.isInteger(version))
    throw new ApiError('bad_request', `${VERSION_HEADER} must be a whole number.`);
  const versions = `The app speaks version ${version}, and the server version ${PROTOCOL_VERSION}.`;
  if (version < oldest) throw new ApiError('app_too_old', `${versions} Update the app.`);
  if (version > PROTOCOL_VERSION) throw new ApiError('server_too_old', `${versions} Update the server.`);
};
