import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findStates } from './states.js';

test('a state is found by its code, its initials, or the start of a word in either language', () => {
  const found = {
    '09': ['09'],
    'U.P.': ['09'],
    mp: ['23'],
    jk: ['01'],
    beng: ['19'],
    उत्तर: ['05', '09'],
    xy: [],
  };
  for (const [text, codes] of Object.entries(found))
    assert.deepEqual(
      findStates(text).map(({ code }) => code),
      codes,
      text,
    );
});
