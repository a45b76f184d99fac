import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DARK, LIGHT } from './palettes.js';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

for (const [name, { colors, tones }] of Object.entries({ light: LIGHT, dark: DARK })) {
  test(`in the ${name} palette, every ink reads on each ground that it is used on`, () => {
    const grounds = [colors.page, colors.surface, colors.fill, tones.primary.tint];
    const pairs = [
      ...[colors.text, colors.muted].flatMap((ink) => grounds.map((ground) => [ink, ground])),
      [colors.onSolid, colors.charcoal],
      ...Object.values(tones).flatMap(({ text, tint, solid }) => [
        ...[...grounds, tint].map((ground) => [text, ground]),
        [colors.onSolid, solid],
      ]),
    ];
    assert.deepEqual(
      pairs.filter((pair) => contrast(pair) < 4.5),
      [],
    );
    assert.deepEqual(Object.keys(colors), Object.keys(LIGHT.colors));
  });
}
