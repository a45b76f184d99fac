// npm run simulate -- --from N --seeds K
import { parseArgs } from 'node:util';
import { runSeed } from './runSeed.js';

const { values } = parseArgs({
  options: { from: { type: 'string', default: '1' }, seeds: { type: 'string', default: '100' } },
});
const [from, count] = [Number(values.from), Number(values.seeds)];
if (!Number.isSafeInteger(from) || from < 0 || !Number.isSafeInteger(count) || count < 1) {
  console.error('--from takes a whole number, and --seeds a whole number above 0.');
  process.exit(2);
}

const seen = {};
for (let seed = from; seed < from + count; seed += 1) {
  try {
    await runSeed(seed, (fault) => (seen[fault] = (seen[fault] ?? 0) + 1));
  } catch (error) {
    console.error(`Seed ${seed} failed: ${error.message.split('\n')[0]}\n\n${error.stack}\n`);
    console.error(`To repeat it: npm run simulate -- --from ${seed} --seeds 1`);
    process.exit(1);
  }
  if ((seed - from + 1) % 100 === 0) console.log(`${seed - from + 1} of ${count} seeds passed`);
}
console.table(Object.fromEntries(Object.entries(seen).sort()));
console.log(`Seeds ${from} to ${from + count - 1} passed.`);
