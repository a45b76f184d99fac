// The only module that imports fontkit. The app loads it after its first screen.
import { create, registerFormat, registerShaper } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';
import { fillOutline } from './fillOutline.js';

// fontkit shapes a whole call by the script of its first letter, so each script gets its own call.
const SCRIPT_RUNS = /[\u0900-\u097f\u200c\u200d]+|[^\u0900-\u097f\u200c\u200d]+/g;
const MAX_REMEMBERED = 4000;

function remembering(make) {
  const known = new Map();
  return (key) => {
    if (known.size >= MAX_REMEMBERED) known.clear();
    if (!known.has(key)) known.set(key, make(key));
    return known.get(key);
  };
}

export function createTypeface(fontBytes) {
  registerFormat(TTFFont);
  registerShaper(IndicShaper);
  const font = create(fontBytes);

  const shapeWord = remembering((word) => {
    const glyphs = [];
    let advance = 0;
    for (const run of word.match(SCRIPT_RUNS) ?? []) {
      const laidOut = font.layout(run);
      laidOut.positions.forEach(({ xAdvance, xOffset, yOffset }, at) => {
        glyphs.push({ id: laidOut.glyphs[at].id, x: advance + xOffset, y: yOffset });
        advance += xAdvance;
      });
    }
    return { glyphs, advance };
  });

  const outlinesAt = remembering((sizeDots) =>
    remembering((id) => fillOutline(font.getGlyph(id).path.commands, sizeDots / font.unitsPerEm)),
  );

  // Glyphs and their places, in font units. Word by word, because the same words come up on every bill.
  function shape(text) {
    const glyphs = [];
    let advance = 0;
    for (const word of text.normalize('NFC').split(/( )/)) {
      const shaped = shapeWord(word);
      for (const { id, x, y } of shaped.glyphs) glyphs.push({ id, x: advance + x, y });
      advance += shaped.advance;
    }
    return { glyphs, advance };
  }

  const toDots = (units, sizeDots) => Math.round((units * sizeDots) / font.unitsPerEm);

  return {
    shape,
    has: (letter) => font.hasGlyphForCodePoint(letter.codePointAt(0)),
    measure: (text, sizeDots) => toDots(shape(text).advance, sizeDots),
    // Each glyph's runs of dots, and where its origin lies from the start of the baseline.
    draw: (text, sizeDots) =>
      shape(text).glyphs.map(({ id, x, y }) => ({
        runs: outlinesAt(sizeDots)(id),
        x: toDots(x, sizeDots),
        y: -toDots(y, sizeDots),
      })),
  };
}
