import { startsNumber } from '../text/numbers.js';
import { isMark, wordSet } from '../text/tokens.js';
import { holdsGoods } from '../vocabulary/meanings.js';
import { isUnit } from './amounts.js';

const MOST_NAME_WORDS = 3;
const CREDIT = wordSet(
  'khata khate khaate khaata khatey account udhar udhaar udhari credit खाता खाते अकाउंट उधार उधारी',
);
// These mean the khata only after "ke": "Ramesh ke naam".
const OWNED = wordSet('naam hisab hisaab नाम हिसाब');
const OF = wordSet('ke ka ki k के का की');
const TO = wordSet('ko ne को ने');
const ENGLISH_LEADS = wordSet('to on in into for');

// Where the name ends in "Ramesh ke khate mein", "Ramesh ko … udhar" and "on Ramesh's account", or -1.
function endOfName(tokens) {
  const owner = tokens.findIndex(
    (token, at) =>
      OF.has(token) && (CREDIT.has(tokens[at + 1]) || OWNED.has(tokens[at + 1])) && !isUnit(tokens[at - 1]),
  );
  const credit = tokens.findIndex((token) => CREDIT.has(token));
  if (owner >= 0 || credit < 0) return owner;
  const isEnglish = tokens
    .slice(0, credit)
    .slice(-MOST_NAME_WORDS - 1, -1)
    .some((token) => ENGLISH_LEADS.has(token));
  return isEnglish ? credit : tokens.findIndex((token) => TO.has(token));
}

/**
 * The tokens that name whose khata an order goes in, as `{ start, end }`, or null.
 * Nothing marks where "do Good Day Ram Lal ke khate mein" turns from goods to a person. The longest name that
 * `isCustomer` decides. Failing that, the name reaches back to the last word that `isGoods`.
 */
export function findKhataName(tokens, { isCustomer, isGoods, isTalk }) {
  const end = endOfName(tokens);
  const mayBeName = (token) =>
    token && !isMark(token) && !startsNumber(token) && !isUnit(token) && !isTalk(token);
  let earliest = end;
  while (end - earliest < MOST_NAME_WORDS && mayBeName(tokens[earliest - 1])) earliest -= 1;
  // The word after an amount is what was bought.
  const followsAmount = startsNumber(tokens[earliest - 1]) || isUnit(tokens[earliest - 1]);
  if (earliest === end) return null;
  const startsClause = !followsAmount && !mayBeName(tokens[earliest - 1]);
  for (let start = earliest; start < end; start++) {
    // A stranger called Vinod Kumar must not be cut down to the shop's one Kumar.
    const followsGoods = startsClause
      ? holdsGoods(tokens.slice(earliest, start))
      : isGoods(tokens[start - 1]) || (followsAmount && start === earliest + 1);
    if ((start === earliest || followsGoods) && isCustomer(tokens.slice(start, end).join(' ')))
      return { start, end };
  }
  if (startsClause) return { start: earliest, end };
  let start = end;
  while (start > earliest && !isGoods(tokens[start - 1])) start -= 1;
  if (start === end && end - earliest > 1) start -= 1;
  return start < end ? { start, end } : null;
}
