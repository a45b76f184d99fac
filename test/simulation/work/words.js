import assert from 'node:assert/strict';
import { createLearnedWords } from '../../../src/services/voice/learnedWords.js';
import { anyRow } from '../rows.js';

// Few, so that devices often teach the same word while apart.
const WORDS = ['namak', 'तेल', 'lal sabun'];

function note({ tally, nowMs }, word, productId) {
  const lessons = tally.of('words');
  lessons.set(word, [...(lessons.get(word) ?? []), { productId, at: nowMs }]);
}

async function learnWord(world, shop) {
  const product = await anyRow(world, shop, 'products', 'NOT deleted');
  if (!product) return;
  const text = world.random.pick(WORDS);
  const { words } = await shop.use(createLearnedWords).learn([{ text, productId: product.id }]);
  if (words.length > 0) note(world, text, product.id);
}

async function forgetWord(world, shop) {
  const row = await anyRow(world, shop, 'learnedWords', 'NOT deleted');
  if (!row) return;
  await shop.use(createLearnedWords).forget(row.word);
  note(world, row.word, null);
}

export const work = {
  learnWord: { weight: 3, run: learnWord, readsBack: true },
  forgetWord: { weight: 1, run: forgetWord, readsBack: true },
};

// A word has one meaning, which some device gave it. With right clocks it is the latest.
export async function check({ tally, hasWrongClocks }, { store }) {
  const rows = await store.all('SELECT word, productId, deleted FROM learnedWords');
  assert.deepEqual(
    rows.map(({ word }) => word).sort(),
    [...tally.of('words').keys()].sort(),
    'a learned word is lost or doubled',
  );
  for (const { word, productId, deleted } of rows) {
    const lessons = tally.of('words').get(word);
    const allowed = lessons.filter(({ at }) => hasWrongClocks || at > lessons.at(-1).at - 1000);
    assert.ok(
      allowed.some((lesson) => lesson.productId === (deleted ? null : productId)),
      `"${word}" has an old meaning`,
    );
  }
}
