import { describeBackups } from '../backup/dailyBackups.js';
import { ignoreBodies } from '../http/ignoreBodies.js';
import { claimAccount, deleteAccount, describeAccount } from './accounts.js';

const WITH_ORIGIN = {
  type: 'object',
  required: ['originId'],
  properties: { originId: { type: 'string', format: 'uuid' } },
};

export async function accountRoutes(app, { context }) {
  app.get('/account', ({ session }) => describeAccount(context.db, context.masterKey, session.account));

  app.get('/account/backups', ({ session }) => describeBackups(context, session.account));

  app.post('/account/origin', { schema: { body: WITH_ORIGIN } }, ({ session, body }) =>
    claimAccount(context, session.account.id, body.originId),
  );

  app.register(async (bodiless) => {
    ignoreBodies(bodiless);
    bodiless.delete('/account', async ({ session }, reply) => {
      await deleteAccount(context, session.account.id);
      return reply.code(204).send();
    });
  });
}
