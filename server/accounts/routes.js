import { ignoreBodies } from '../http/ignoreBodies.js';
import { deleteAccount, describeAccount } from './accounts.js';

export async function accountRoutes(app, { context }) {
  ignoreBodies(app);

  app.get('/account', ({ session }) => describeAccount(context.db, session.account));

  app.delete('/account', async ({ session }, reply) => {
    await deleteAccount(context, session.account.id);
    return reply.code(204).send();
  });
}
