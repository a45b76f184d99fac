import { script } from './support/run.js';
import { buildWebApp, ensureWebApp } from './web/buildWebApp.js';

await script((args) => (args.includes('--if-stale') ? ensureWebApp() : buildWebApp(args)));
