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
// Malayalam's ra takes no joined form after ya or zha, yet fontkit moves it as if it had.
const UNJOINED = /[\u0d2f\u0d34]\u0d4d(?=\u0d30)/g;
const MAX_REMEMBERED = 4000;

const runsOf = (word) =>
  (word.match(SCRIPT_RUNS) ?? []).flatMap((run) => run.replace(UNJOINED, '$&\n').split('\n'));

// Where fontkit's own shaper differs from HarfBuzz.
class MendedShaper extends IndicShaper {
  static planFeatures(plan) {
    super.planFeatures(plan);
    // It gives Bengali vowel signs their word-initial form inside a word too.
    const initAt = plan.stages.findIndex((stage) => stage.includes?.('init'));
    plan.stages.splice(initAt, 0, (_, glyphs) =>
      glyphs.slice(1).forEach(({ features }) => delete features.init),
    );
    // Where a font splits a conjunct into letters, it hangs a mark on the first of them, not on its own.
    plan.addStage((_, glyphs) => {
      for (const glyph of glyphs) if (glyph.isMultiplied && !glyph.isMark) glyph.ligatureComponent = 0;
    });
  }
}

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
  registerShaper(MendedShaper);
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
    for (const run of runsOf(word)) {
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
