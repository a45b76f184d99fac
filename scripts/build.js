import { script } from './support/run.js';
import { buildWebApp } from './web/buildWebApp.js';

await script(buildWebApp);
