import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as hb from 'harfbuzzjs';
import { STATES } from '../../src/core/gst/states.js';
import * as hindi from '../../src/locales/hi/index.js';
import { readFontBytes, readTypeface } from '../support/receiptFont.js';

const font = new hb.Font(new hb.Face(new hb.Blob(readFontBytes().buffer)));
const buffer = new hb.Buffer();

// Each run is shaped in its own script, as a browser would.
function harfBuzz(runs) {
  const glyphs = [];
  let advance = 0;
  for (const run of runs) {
    buffer.reset();
    buffer.addText(run);
    buffer.guessSegmentProperties();
    hb.shape(font, buffer);
    const positions = buffer.getGlyphPositions();
    buffer.getGlyphInfos().forEach(({ codepoint }, at) => {
      glyphs.push({ id: codepoint, x: advance + positions[at].xOffset, y: positions[at].yOffset });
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
});
