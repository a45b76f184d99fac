import { readNumber } from '../text/numbers.js';
import { amountsAt } from './amounts.js';
import { isSoftBreak, RETRACTION } from './phrasing.js';

function longestAmountAt(tokens, at) {
  const amounts = amountsAt(tokens, at);
  return amounts.find(({ end }) => amounts.every((other) => other.end <= end));
}

function lastAmountIn(tokens) {
  let last;
  for (let at = 0; at < tokens.length; at = Math.max(at + 1, last?.end ?? 0)) {
    last = longestAmountAt(tokens, at) ?? last;
  }
  return last;
}

// Null when what follows the retraction is another item, and not only another amount.
function withNewAmount(said, instead) {
  const old = lastAmountIn(said);
  if (!old) return null;
  const fresh = longestAmountAt(instead, 0);
  if (!fresh) return null;
  const rest = instead.slice(fresh.end);
  const namesItem = rest.length > 0 && !isSoftBreak(rest[0]) && !longestAmountAt(rest, 0);
  if (old.end < said.length && namesItem) return null;
  // "do kilo nahi, teen" is still in kilos.
  const unitStart = fresh.isBare ? (readNumber(said, old.start)?.end ?? old.start) : old.end;
  return [...said.slice(0, old.start), ...instead.slice(0, fresh.end), ...said.slice(unitStart), ...rest];
}

/** Applies corrections of an amount. One that takes back a whole item stays, for `withoutRetracted`. */
export function correctAmounts(clauses) {
  const corrected = [];
  for (const clause of clauses) {
    const merged = clause[0] === RETRACTION && withNewAmount(corrected.at(-1) ?? [], clause.slice(1));
    if (merged) corrected.pop();
    corrected.push(merged || clause);
  }
  return corrected;
}

/** The items of clauses, less those taken back. "do kilo cheeni, nahi, gud" passes its amount on to the gud. */
export function withoutRetracted(plans, withAmount) {
  const kept = [];
  for (const { items, retracts } of plans) {
    const dropped = retracts && kept.pop();
    kept.push(...items.map((item, at) => (dropped && at === 0 ? withAmount(item, dropped.asked) : item)));
  }
  return kept;
}
