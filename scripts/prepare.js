// npm runs this before packing, and when installing from the git URL, so both carry the built web app.
import { existsSync } from 'node:fs';
import { runModernNode } from './support/modernNode.js';
import { inProject } from './support/project.js';
import { script } from './support/run.js';

const hasBuildTools = existsSync(inProject('node_modules/expo'));

if (hasBuildTools) await script(() => runModernNode(['scripts/build.js', '--if-stale']));
