// The only module that imports fontkit. The app loads it after its first screen.
import { create, registerFormat, registerShaper } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';
import { fillOutline } from './fillOutline.js';
import { SCRIPTS, lettersOf, scriptOf } from './scripts.js';

// fontkit shapes a whole call by the script of its first letter, so each script gets its own call.
const SCRIPT_RUNS = new RegExp(
  [...SCRIPTS.map((script) => `(?:${lettersOf(script)}[\u200c\u200d]*)+`), '[^\u0900-\u0d7f]+'].join('|'),
  'g',
);
const MAX_REMEMBERED = 4000;

function remembering(make) {
  const known = new Map();
  return (key) => {
    if (known.size >= MAX_REMEMBERED) known.clear();
    if (!known.has(key)) known.set(key, make(key));
    return known.get(key);
  };
}

// Every Noto font is drawn on this grid.
const UNITS_PER_EM = 1000;

const toDots = (units, sizeDots) => Math.round((units * sizeDots) / UNITS_PER_EM);

// One font for each script, given with `add` before any of its letters is drawn.
export function createTypeface() {
  registerFormat(TTFFont);
  registerShaper(IndicShaper);
  const faces = {};

  function add(script, fontBytes) {
    const font = create(fontBytes);
    const outlinesAt = remembering((sizeDots) =>
      remembering((id) => fillOutline(font.getGlyph(id).path.commands, sizeDots / UNITS_PER_EM)),
    );
    faces[script] = { font, outlinesAt };
  }

  const shapeWord = remembering((word) => {
    const glyphs = [];
    let advance = 0;
    for (const run of word.match(SCRIPT_RUNS) ?? []) {
      const script = scriptOf(run);
      const laidOut = faces[script].font.layout(run);
      laidOut.positions.forEach(({ xAdvance, xOffset, yOffset }, at) => {
        glyphs.push({ script, id: laidOut.glyphs[at].id, x: advance + xOffset, y: yOffset });
        advance += xAdvance;
      });
    }
    return { glyphs, advance };
  });

  // Glyphs and their places, in font units. Word by word, because the same words come up on every bill.
  const shape = remembering((text) => {
    const glyphs = [];
    let advance = 0;
    for (const word of text.normalize('NFC').split(/( )/)) {
      const shaped = shapeWord(word);
      for (const { script, id, x, y } of shaped.glyphs) glyphs.push({ script, id, x: advance + x, y });
      advance += shaped.advance;
    }
    return { glyphs, advance };
  });

  return {
    add,
    shape,
    has: (letter) => faces[scriptOf(letter)]?.font.hasGlyphForCodePoint(letter.codePointAt(0)) ?? false,
    measure: (text, sizeDots) => toDots(shape(text).advance, sizeDots),
    // Each glyph's runs of dots, from the top down, and where its origin lies from the start of the baseline.
    draw: (text, sizeDots) =>
      shape(text).glyphs.map(({ script, id, x, y }) => ({
        runs: faces[script].outlinesAt(sizeDots)(id),
        x: toDots(x, sizeDots),
        y: -toDots(y, sizeDots),
      })),
  };
}
