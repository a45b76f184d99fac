// Shows that the simulation can fail: runs it with each rule broken in turn, in memory only.
// An argument picks the rules whose names hold it.
import { spawnSync } from 'node:child_process';
import { registerHooks } from 'node:module';
import { BROKEN_RULES } from './brokenRules.js';

const MOST_SEEDS = '300';

function breakRule(rule) {
  const [file, text, replacement] = BROKEN_RULES[rule];
  registerHooks({
    load(url, context, nextLoad) {
      const loaded = nextLoad(url, context);
      if (!url.endsWith(`/${file}`)) return loaded;
      const source = String(loaded.source);
      if (!source.includes(text)) throw new Error(`${file} no longer holds: ${text}`);
      return { ...loaded, source: source.replace(text, () => replacement) };
    },
  });
}

function tryEveryRule() {
  for (const rule of Object.keys(BROKEN_RULES).filter((name) => name.includes(process.argv[2] ?? ''))) {
    const { stderr } = spawnSync(process.execPath, [import.meta.filename, '--seeds', MOST_SEEDS], {
      env: { ...process.env, BROKEN_RULE: rule },
      encoding: 'utf8',
    });
    const [caught] = stderr.match(/^Seed \d+ failed: .*/m) ?? [];
    console.log(`${rule.padEnd(44)}${caught ?? `NOT CAUGHT\n${stderr}`}`);
    if (!caught) process.exitCode = 1;
  }
}

if (process.env.BROKEN_RULE) {
  breakRule(process.env.BROKEN_RULE);
  await import('./simulate.js');
} else {
  tryEveryRule();
}
