import { renewOwnerSecret } from '../../../server/auth/ownerLink.js';
import { createApp } from '../../../server/createApp.js';
import { serverSettings } from '../../../server/settings.js';

// The whole server with no socket, to be called through `app.inject`. It takes startServer's options.
export async function buildApp(options = {}) {
  const { app, context } = await createApp(serverSettings(options));
  return { app, ownerSecret: await renewOwnerSecret(context) };
}
