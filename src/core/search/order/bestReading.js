import { areOneName, thingsNamed } from '../vocabulary/meanings.js';
import { ROLE } from '../vocabulary/vocabulary.js';
import { GAP } from './phrasing.js';
import { POINTS } from './points.js';

const hasAmount = ({ before, after }) => before.length + after.length > 0;

// The points for one piece coming straight after another.
function scoreJoin(one, next, gap) {
  if (one.kind !== 'item' || next.kind !== 'item') return 0;
  const haveAmounts = hasAmount(one) && hasAmount(next);
  const order = haveAmounts && one.before.length > 0 !== next.before.length > 0 ? POINTS.changeOfOrder : 0;
  if (gap !== GAP.none || !one.endsInName || next.before.length > 0) return order;
  const splitsDal =
    thingsNamed(one.main.name.at(-1))[0]?.isPulse &&
    thingsNamed(next.main.name[0]).some(({ isForm }) => isForm);
  if (splitsDal) return POINTS.compoundSplit;
  if (haveAmounts) return order + POINTS.namesTouch;
  if (!one.main.isGoods || !next.main.isGoods || one.late || one.main.describes) return -Infinity;
  // A "Dove biscuit" that the shop lacks is not something by Dove and somebody else's biscuit.
  const isBrandAndThing = one.main.role <= ROLE.description !== next.main.role <= ROLE.description;
  const isCompound =
    areOneName(one.main.name.at(-1), next.main.name[0]) ||
    (next.main.role > one.main.role && (hasAmount(one) || hasAmount(next)));
  return (isBrandAndThing || isCompound) && !next.isMention ? POINTS.compoundSplit : POINTS.namesTouch;
}

function bestPath(piecesAt, words) {
  for (let start = words.length - 1; start >= 0; start--) {
    for (const piece of piecesAt[start]) {
      let rest = piece.end === words.length ? 0 : -Infinity;
      for (const next of piecesAt[piece.end] ?? []) {
        if (next.total <= rest) continue;
        const total = next.total + scoreJoin(piece, next, words[piece.end].gap);
        if (total <= rest) continue;
        rest = total;
        piece.next = next;
      }
      piece.total = piece.score + rest;
    }
  }
  const path = [piecesAt[0].reduce((best, piece) => (piece.total > best.total ? piece : best))];
  while (path.at(-1).next) path.push(path.at(-1).next);
  return path;
}

/**
 * The pieces that cover a passage with the most points in all.
 * Searching the catalogue is the slow part, and can only lower a piece's score. So `lookUp(piece)` is called just for
 * the items of the reading in the lead, until a reading stays in the lead with all of its items looked up.
 */
export function bestReading(piecesAt, words, lookUp) {
  if (words.length === 0) return [];
  const nameOf = ({ main, late }) => `${main.name} ${late?.name} ${late?.describes}`;
  const unweighed = {};
  for (const piece of piecesAt.flat())
    if (piece.kind === 'item') (unweighed[nameOf(piece)] ??= []).push(piece);
  for (;;) {
    const path = bestPath(piecesAt, words);
    const unchecked = path.filter((piece) => piece.kind === 'item' && !piece.item);
    if (unchecked.length === 0) return path;
    for (const piece of unchecked) {
      const { item, score, nameScore } = lookUp(piece);
      for (const namesake of unweighed[nameOf(piece)].splice(0)) {
        namesake.formScore = namesake.score;
        namesake.score += nameScore;
      }
      piece.item = item;
      piece.score = piece.formScore + Math.min(0, score);
    }
  }
}
