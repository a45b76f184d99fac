import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { inProject, PROJECT_ROOT } from '../support/project.js';

const STAMP_FILE = inProject('dist', '.sources');
const SOURCES = [
  '{App.js,index.js,app.config.js,babel.config.cjs,metro.config.cjs,package-lock.json}',
  '{assets,public,scripts/web,src}/**/*.*',
];

// By content, since a checkout or a copy changes every file's date.
export function hashSources() {
  const hash = createHash('sha256');
  const files = globSync(SOURCES, { cwd: PROJECT_ROOT }).filter((file) => !file.endsWith('.test.js'));
  for (const file of files.sort()) hash.update(file).update(readFileSync(inProject(file)));
  return hash.digest('hex');
}

export const markBuilt = (sourcesHash) => writeFileSync(STAMP_FILE, sourcesHash);

export const isBuildFresh = () =>
  existsSync(STAMP_FILE) && readFileSync(STAMP_FILE, 'utf8') === hashSources();
