import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as hb from 'harfbuzzjs';
import memoize from 'lodash/memoize.js';
import range from 'lodash/range.js';
import { STATES } from '../../src/core/gst/states.js';
import { SCRIPTS, scriptOf } from '../../src/core/receipt/paper/scripts.js';
import * as hindi from '../../src/locales/hi/index.js';
import { readFontBytes, readTypeface } from '../support/receiptFont.js';
import { INDIAN_WORDS } from './indianWords.js';

const fontOf = memoize((script) => new hb.Font(new hb.Face(new hb.Blob(readFontBytes(script).buffer))));
const buffer = new hb.Buffer();

// Each run is shaped in its own script, as a browser would.
function harfBuzz(runs) {
  const glyphs = [];
  let advance = 0;
  for (const run of runs) {
    buffer.reset();
    buffer.addText(run);
    buffer.guessSegmentProperties();
    const script = scriptOf(run);
    hb.shape(fontOf(script), buffer);
    const positions = buffer.getGlyphPositions();
    buffer.getGlyphInfos().forEach(({ codepoint }, at) => {
      glyphs.push({ script, id: codepoint, x: advance + positions[at].xOffset, y: positions[at].yOffset });
      advance += positions[at].xAdvance;
    });
  }
  return { glyphs, advance };
}

const agrees = (...runs) =>
  JSON.stringify(readTypeface().shape(runs.join(''))) === JSON.stringify(harfBuzz(runs));
const assertAllAgree = (words) =>
  assert.deepEqual(
    words.filter((word) => !agrees(word)),
    [],
  );

const CONSONANTS = [...'कखगघङचछजझञटठडढणतथदधनपफबभमयरलळवशषसह', 'क़', 'ज़', 'ड़', 'ढ़', 'फ़'];
const SIGNS = ['', ...'ािीुूृेैोौॉं', 'िं', 'ों', 'ूँ', 'ः'];

test('every consonant with every vowel sign, with and without a reph, agrees with HarfBuzz', () => {
  assertAllAgree(
    CONSONANTS.flatMap((letter) => SIGNS.flatMap((sign) => [letter + sign, `र्${letter}${sign}`])),
  );
});

test('every two-letter conjunct agrees with HarfBuzz', () => {
  const conjuncts = CONSONANTS.flatMap((first) => CONSONANTS.map((second) => `${first}्${second}`));
  assertAllAgree(conjuncts.flatMap((conjunct) => ['', 'ि', 'ू', 'ें'].map((sign) => conjunct + sign)));
});

test('real words agree with HarfBuzz', () => {
  const words = JSON.stringify([{ ...hindi }, STATES, 'स्त्री राष्ट्र लक्ष्मी उज्ज्वल मत्स्य ऑर्डर']).match(
    /[\u0900-\u097f]+/g,
  );
  assert.ok(words.length > 400);
  assertAllAgree(words);
});

test('Hindi after Latin letters or digits is still shaped', () => {
  assert.ok(agrees('Tata', ' ', 'मिर्च', ' ', '200g'));
  assert.ok(agrees('A1', 'किशमिश', '(500g)'));
  assert.ok(agrees('Tata', 'મરચું', '/', 'மிளகாய்', 'मिर्च', 'লঙ্কা'));
});

for (const [script, words] of Object.entries(INDIAN_WORDS)) {
  // Every script's block has its consonants, vowel signs and joining sign at the same places.
  const letterAt = (place) => String.fromCharCode(0x900 + 0x80 * SCRIPTS.indexOf(script) + place);
  const letters = (from, to) =>
    range(from, to + 1)
      .map(letterAt)
      .filter(readTypeface().has);
  const [consonants, join, ra] = [letters(0x15, 0x39), letterAt(0x4d), letterAt(0x30)];
  const signs = ['', ...letters(0x3e, 0x4c), ...letters(0x01, 0x03)];
  const someSigns = ['', ...[0x3f, 0x42, 0x4b].map(letterAt)];

  test(`${script} agrees with HarfBuzz in real words, every syllable and every two-letter conjunct`, () => {
    assertAllAgree(words.split(' '));
    for (const first of consonants) {
      assertAllAgree(signs.flatMap((sign) => [first + sign, ra + join + first + sign, ra + first + sign]));
      assertAllAgree(consonants.flatMap((second) => someSigns.map((sign) => first + join + second + sign)));
    }
  });
}
