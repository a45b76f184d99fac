import { accountRoutes } from '../accounts/routes.js';
import { sessionRoutes, signInRoutes } from '../auth/routes.js';
import { authenticate } from '../auth/sessions.js';
import { mediaRoutes } from '../media/routes.js';
import { syncRoutes } from '../sync/routes.js';
import { ACCOUNT_LIMIT } from './rateLimits.js';

// Every route registered here needs a token, which is checked before any of the body is read.
async function ownerRoutes(app, { context }) {
  app.decorateRequest('session', null);
  app.addHook('onRequest', async (request) => {
    const [, token = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization) ?? [];
    request.session = await authenticate(context, token);
  });
  app.addHook('onRequest', app.rateLimit(ACCOUNT_LIMIT));

  for (const routes of [sessionRoutes, accountRoutes, syncRoutes, mediaRoutes])
    app.register(routes, { context });
}

export async function api(app, { context }) {
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.addHook('onError', async (request, reply, error) => context.health.noteError(error));

  app.get('/health', () => context.health.check());
  app.register(signInRoutes, { context });
  app.register(ownerRoutes, { context });
}
