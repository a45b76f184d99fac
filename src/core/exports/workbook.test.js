import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, utils } from 'xlsx';

import { workbookFile } from './workbook.js';

async function writtenAndRead(pages, lastRow) {
  const sheet = { headings: ['Note'], pages: pages.map((rows) => async () => rows) };
  const { Sheets } = read((await workbookFile('shop', { Notes: sheet }, lastRow)).bytes);
  return Object.entries(Sheets).map(([title, cells]) => [
    title,
    utils.sheet_to_json(cells, { header: 1 }).flat(),
  ]);
}

test('text comes back as it was written, whatever it holds', async () => {
  const notes = ['<b>Ram & "Sons"', ' चीनी 🙂', 'two\nlines', '01\x1d21', '_x0041_', '=1+1', '007', -48.5];
  assert.deepEqual(await writtenAndRead([notes.map((note) => [note])]), [['Notes', ['Note', ...notes]]]);
});

test('pages follow each other, and a full sheet goes on in the next', async () => {
  assert.deepEqual(await writtenAndRead([[[1]], [[2], [3]], [[4]]], 3), [
    ['Notes', ['Note', 1, 2]],
    ['Notes 2', ['Note', 3, 4]],
  ]);
});
