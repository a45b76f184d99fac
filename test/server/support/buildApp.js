import { renewOwnerSecret } from '../../../server/auth/ownerLink.js';
import { backUpIfDue } from '../../../server/backup/dailyBackups.js';
import { createApp } from '../../../server/createApp.js';
import { serverSettings } from '../../../server/settings.js';

// The whole server with no socket, to be called through `app.inject`. It takes startServer's options.
export async function buildApp(options = {}) {
  const settings = serverSettings(options);
  const { app, context } = await createApp(settings);
  return {
    app,
    backUpIfDue: () => backUpIfDue(context, settings),
    ownerSecret: await renewOwnerSecret(context),
  };
}
