import { OWN_CODE_PATTERN } from '../../src/core/session/ownDeviceCode.js';
import { findAccount } from '../accounts/accounts.js';
import { DEVICE_CODE_PATTERN } from '../accounts/deviceCodes.js';
import { accountDeleted } from '../database/locks.js';
import { ApiError } from '../errors.js';
import { ignoreBodies } from '../http/ignoreBodies.js';
import { REFRESH_LIMIT, SIGN_IN_LIMIT } from '../http/rateLimits.js';
import { isOwnerLinkOn } from './ownerLink.js';
import { endOtherSessions, endSession, issueDeviceSecret, refreshSession } from './sessions.js';
import { attachGoogle, signInByLink, signInWithGoogle } from './signIn.js';

const COPY = {
  type: 'object',
  required: ['accountId', 'deviceCode'],
  properties: {
    accountId: { type: 'string', format: 'uuid' },
    deviceCode: { type: 'string', pattern: `${DEVICE_CODE_PATTERN}|${OWN_CODE_PATTERN}` },
  },
};
const HELD = { held: { ...COPY, type: ['object', 'null'] }, heldEarlier: { type: 'array', items: COPY } };

const bodyWith = (name, optional) => ({
  body: { type: 'object', required: [name], properties: { [name]: { type: 'string' }, ...optional } },
});

const needsGoogle = (context) => async () => {
  if (!context.google) throw new ApiError('not_found', 'Google sign-in is off: GOOGLE_CLIENT_ID is not set.');
};

export async function signInRoutes(app, { context }) {
  const { db, google } = context;
  const config = { rateLimit: SIGN_IN_LIMIT };
  const preParsing = needsGoogle(context);

  app.get('/auth/methods', async () => ({
    ownerLink: await isOwnerLinkOn(db, google),
    google: google?.forDevices ?? null,
  }));

  app.post('/auth/link', { config, schema: bodyWith('secret', HELD) }, ({ body }) =>
    signInByLink(context, body),
  );

  app.post('/auth/google', { config, preParsing, schema: bodyWith('idToken', HELD) }, ({ body }) =>
    signInWithGoogle(context, body),
  );

  app.post(
    '/auth/refresh',
    { config: { rateLimit: REFRESH_LIMIT }, schema: bodyWith('refreshToken') },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  // For a device that holds a copy and has no session. It tells a live account from an unknown one in no way.
  app.post(
    '/auth/check-copy',
    {
      config: { rateLimit: REFRESH_LIMIT },
      schema: bodyWith('accountId', { accountId: COPY.properties.accountId }),
    },
    async ({ body }, reply) => {
      if ((await findAccount(db, 'id', body.accountId))?.deletedAt) throw accountDeleted();
      return reply.code(204).send();
    },
  );

  app.register(async (bodiless) => {
    ignoreBodies(bodiless);
    bodiless.post('/auth/nonce', { config, preParsing }, async () => ({ nonce: await google.issueNonce() }));
  });
}

export async function sessionRoutes(app, { context }) {
  app.post(
    '/auth/attach-google',
    { preParsing: needsGoogle(context), schema: bodyWith('idToken') },
    ({ session, body }) => attachGoogle(context, session.account.id, body.idToken),
  );

  app.register(async (bodiless) => {
    ignoreBodies(bodiless);
    const ending = (end) => async (request, reply) => {
      await end(context, request.session);
      return reply.code(204).send();
    };
    bodiless.post('/auth/device-link', async ({ session }) => ({
      secret: await issueDeviceSecret(context, session),
    }));
    bodiless.post('/auth/sign-out', ending(endSession));
    bodiless.post('/auth/sign-out-others', ending(endOtherSessions));
  });
}
