import { promisify } from 'node:util';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import { MAX_PAGE_ROWS, MAX_PUSH_BYTES, PROTOCOL_VERSION, PUSH_TYPE } from '../../src/core/sync/protocol.js';
import { ApiError } from '../errors.js';
import { acceptVersionsFrom } from '../http/versions.js';
import { checkJsonLimits } from './jsonLimits.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { TABLE_NAME } from './rowProblem.js';

const TEXT = { type: 'string' };
const TEXT_OR_NULL = { type: ['string', 'null'] };

// Rows are checked one by one later, so that a bad row fails its own group and not the request.
const PUSH_BODY = {
  type: 'object',
  required: ['accountId', 'groups'],
  properties: {
    accountId: TEXT,
    mark: TEXT_OR_NULL,
    since: TEXT_OR_NULL,
    groups: {
      type: 'array',
      items: {
        type: 'object',
        required: ['id', 'rows'],
        properties: { id: { type: ['string', 'number'], maxLength: 256 }, rows: { type: 'array' } },
      },
    },
  },
};

const PULL_QUERY = {
  type: 'object',
  properties: {
    accountId: TEXT,
    mark: TEXT,
    since: TEXT,
    limit: { type: 'string', pattern: '^[1-9]\\d*$' },
    tables: { type: 'string', pattern: `^${TABLE_NAME}(,${TABLE_NAME})*$` },
  },
};

// Another account's mark would look like a restore, and the device would then push its whole shop here.
function checkAccount({ account }, claimedId = account.id) {
  if (claimedId !== account.id) throw new ApiError('wrong_account', "accountId is not this token's account.");
}

export async function syncRoutes(app, { context }) {
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser([PUSH_TYPE, 'application/json'], { parseAs: 'buffer' }, async (request, bytes) => {
    checkJsonLimits(bytes);
    return promisify(parseJson)(request, bytes.toString());
  });

  // An older app's pushes are taken, so that no bill is stranded. It would misread what it pulled.
  const pushing = {
    onRequest: acceptVersionsFrom(1),
    bodyLimit: MAX_PUSH_BYTES,
    schema: { body: PUSH_BODY },
  };
  const pulling = { onRequest: acceptVersionsFrom(PROTOCOL_VERSION), schema: { querystring: PULL_QUERY } };

  app.post('/sync/push', pushing, ({ session, body }) => {
    checkAccount(session, body.accountId);
    return push(context, session.account.id, body);
  });

  app.get('/sync/pull', pulling, async ({ session, query }, reply) => {
    checkAccount(session, query.accountId);
    const page = await pull(context, session.account, {
      ...query,
      tables: query.tables?.split(','),
      limit: Math.min(Number(query.limit ?? MAX_PAGE_ROWS), MAX_PAGE_ROWS),
    });
    return reply.type('application/json').send(page);
  });
}
