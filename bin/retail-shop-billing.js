#!/usr/bin/env node
import { runModernNode } from '../scripts/support/modernNode.js';
import { inProject } from '../scripts/support/project.js';
import { script } from '../scripts/support/run.js';

await script((args) => runModernNode([inProject('server/main.js'), ...args], { cwd: process.cwd() }));
