import { startsNumber } from '../text/numbers.js';
import { MEASURE_WORDS } from '../text/sizes.js';
import { isMark } from '../text/tokens.js';
import {
  areOneName,
  holdsGoods,
  namesGoods,
  isDescription,
  namesKindOf,
  roleOf,
  thingsNamed,
} from '../vocabulary/meanings.js';
import { ROLE } from '../vocabulary/vocabulary.js';
import { amountsAt, isLink, isUnit, PACKETS, RUPEES, sortAmounts } from './amounts.js';
import { GAP, goTogether, isAnd } from './phrasing.js';
import { POINTS } from './points.js';

const MOST_NAME_WORDS = 10;
const MOST_LATE_WORDS = 3;
const MOST_AMOUNTS = 3;
// So that a long row of numbers can't be read in thousands of ways.
const MOST_RUNS = 16;
const LARGEST_USUAL_COUNT = 24;

function scoreAmount({ kind, value, isBare, isEach, isRange, isImplied }) {
  if (isEach) return POINTS.amountOfEach;
  if (isRange) return POINTS.range;
  if (isImplied) return POINTS.unitAlone;
  if (!isBare) return 0;
  if (kind !== 'count') return POINTS.unitUnsaid;
  if (value > 2 * LARGEST_USUAL_COUNT) return POINTS.hugeCount;
  return value > LARGEST_USUAL_COUNT ? POINTS.largeCount : 0;
}

const isPrice = ({ kind }) => kind === 'rate' || kind === 'money';

function scoreAmounts(before, after, asked) {
  let score = 0;
  for (const amount of before) {
    if (amount.isBare && amount.kind !== 'count') return -Infinity;
    score += scoreAmount(amount) + (isPrice(amount) && !amount.isLinked ? POINTS.priceFirst : 0);
  }
  for (const amount of after) score += scoreAmount(amount);
  const { count, measure, money, rate } = asked;
  // With no "rupaye", a number is a price only beside a quantity.
  if ((money?.isBare && !count && !measure) || (rate?.isBare && !(measure?.start < rate.start)))
    return -Infinity;
  if (!count && !measure && !money) return score + POINTS.noAmount;
  // "ek ek kilo" is a kilo of each.
  if (count?.isBare && count.end === measure?.start && count.word === measure.word && !measure.namesVariant)
    return -Infinity;
  if (count && (measure || money?.isBare)) score += POINTS.secondAmount;
  return before.length === 0 ? score + POINTS.amountAfterName : score;
}

/**
 * Every piece that a passage might be cut into, listed by the word that it starts at. Each has its `end`, a `score`
 * for its form alone, and a `kind`:
 * - `item`: amounts `before` a `name` and `after` it, and perhaps `late` words of the name after those,
 * - `amount`: amounts with no name,
 * - `talk`: words that order nothing,
 * - `stray`: words that can't be placed.
 * `ends` says whether a correction comes before the passage or after it, where an amount may well stand alone.
 */
export function listPieces(words, shop, ends) {
  const tokens = words.map(({ text }) => text);
  const gapAt = (at) => words[at]?.gap ?? GAP.line;
  const crossing = (at) => POINTS.acrossGap[gapAt(at)];
  const amounts = [];
  for (let start = 0, end = 1; start < words.length; end++) {
    if (gapAt(end) === GAP.none) continue;
    const upToGap = tokens.slice(0, end);
    for (; start < end; start++) {
      amounts[start] = amountsAt(upToGap, start);
      if (words[start].isUnsure) amounts[start].forEach((amount) => (amount.isUnsure = true));
    }
  }

  // Null for a word that can't be in a name, and otherwise the points for having it there.
  const inName = tokens.map((token, at) => {
    const [before, after] = [
      gapAt(at) ? undefined : tokens[at - 1],
      gapAt(at + 1) ? undefined : tokens[at + 1],
    ];
    if (PACKETS.has(token) || RUPEES.has(token) || (isMark(token) && !isAnd(token))) return null;
    if (MEASURE_WORDS.has(token)) {
      // "Parle G", "green gram", "gram flour"
      if (startsNumber(before)) return null;
      return token.length === 1 || areOneName(before, token) || areOneName(token, after) ? 0 : null;
    }
    if (!startsNumber(token)) return 0;
    if (isUnit(after)) return null;
    if (goTogether(token, after, shop)) {
      // "2 ghee" is a count, though the shop has an A2 Ghee.
      const mayCount =
        (namesGoods(after) || areOneName(after, tokens[at + 2])) &&
        !areOneName(token, after) &&
        !goTogether(before, token, shop);
      return mayCount ? POINTS.countInName : startsNumber(after) ? 0 : POINTS.numberLeadsName;
    }
    return goTogether(before, token, shop) ? POINTS.numberEndsName : null;
  });

  // No amount, or several in a row: "do packet 500 gram wala".
  const runsAt = [];
  runsAt[words.length] = [{ run: [], end: words.length, score: 0 }];
  for (let at = words.length - 1; at >= 0; at--) {
    runsAt[at] = [{ run: [], end: at, score: 0 }];
    for (const first of amounts[at]) {
      for (const rest of runsAt[first.end]) {
        const run = [first, ...rest.run];
        const score = rest.run.length > 0 ? rest.score + crossing(first.end) : 0;
        if (run.length <= MOST_AMOUNTS && sortAmounts(run)) runsAt[at].push({ run, end: rest.end, score });
      }
    }
    runsAt[at] = runsAt[at].sort((one, other) => one.run.length - other.run.length).slice(0, MOST_RUNS);
  }

  const namesAt = tokens.map((first, start) => {
    const names = [];
    if (isLink(first) || isAnd(first)) return names;
    let score = 0;
    for (let end = start + 1; end <= Math.min(tokens.length, start + MOST_NAME_WORDS); end++) {
      if (inName[end - 1] === null || (end > start + 1 && gapAt(end - 1) !== GAP.none)) break;
      score += inName[end - 1];
      if (isAnd(tokens[end - 1]) || (isLink(tokens[end]) && !gapAt(end))) continue;
      const said = tokens.slice(start, end);
      const name = said.slice(0, said.findLastIndex((token) => !isLink(token)) + 1);
      if (name.length === 1 && startsNumber(first)) continue;
      const role = Math.max(...name.map(roleOf));
      const isGoods = holdsGoods(name);
      // "mota wala", "Amul ka", "(basmati)"
      const describes =
        name.length < said.length || words[start].setting === 'bracket' || name.every(isDescription);
      const joinsThings = name.some(
        (token, at) =>
          isAnd(token) && [at - 1, at + 1].every((side) => roleOf(name[side] ?? '') > ROLE.description),
      );
      names.push({
        name,
        end,
        score: score + (joinsThings && name.length === 3 ? POINTS.thingAndThing : 0),
        role,
        isGoods,
        describes,
      });
    }
    return names;
  });

  // A thing, and after a pause which one: "chawal, basmati 5 kilo". A brand or pulse could as well be the next item of
  // a list, so it counts only when the amount too is said apart: "namak, Tata, do packet".
  function mayNarrow(main, late) {
    if (main.role <= ROLE.description || !late.isGoods) return false;
    if (namesKindOf(late.name, main.name)) return true;
    const isAmountApart = gapAt(late.end) && amounts[late.end]?.some(({ end }) => gapAt(end));
    const isPulseOfDal = thingsNamed(late.name[0])[0]?.isPulse && thingsNamed(main.name[0])[0]?.isForm;
    return isAmountApart && (late.role <= ROLE.description || isPulseOfDal);
  }

  function itemsAt(start) {
    const items = [];
    function add(main, before, after, end, score, late) {
      const asked = sortAmounts([...before, ...after]);
      const total = asked ? POINTS.item + score + scoreAmounts(before, after, asked) : -Infinity;
      if (total === -Infinity) return;
      items.push({
        kind: 'item',
        start,
        end,
        score: total,
        main,
        late,
        before,
        after,
        setting: words[start].setting,
        endsInName: (late ?? main).end === end,
        endsClause: gapAt(end) !== GAP.none || startsNumber(tokens[end]),
      });
    }
    for (const before of runsAt[start]) {
      for (const main of namesAt[before.end] ?? []) {
        const opening = before.score + main.score + (before.run.length > 0 ? crossing(before.end) : 0);
        for (const after of runsAt[main.end]) {
          const score = opening + after.score + (after.run.length > 0 ? crossing(main.end) : 0);
          const alone = main.describes && !main.isGoods ? POINTS.descriptionAlone : 0;
          add(main, before.run, after.run, after.end, score + alone);
          const gap = gapAt(after.end);
          if (gap > GAP.pause || (gap === GAP.none && after.run.length === 0)) continue;
          for (const late of namesAt[after.end]) {
            if (late.name.length > MOST_LATE_WORDS) continue;
            const isOpen = before.run.length + after.run.length === 0 || (gap < GAP.pause && gapAt(late.end));
            const narrows = isOpen && !late.describes && mayNarrow(main, late);
            if (gap === GAP.pause && !late.describes && !narrows) continue;
            const areTwoThings = !narrows && main.role > ROLE.description && late.role > ROLE.description;
            // A price ends an item, and a thing with amounts of its own starts the next.
            const endsItem = after.run.some((amount) => isPrice(amount) && !amount.isLinked);
            if (!late.describes && (endsItem || (areTwoThings && gapAt(late.end) === GAP.none))) continue;
            const form = late.describes ? 'lateDescription' : areTwoThings ? 'lateThing' : 'lateName';
            for (const last of runsAt[late.end]) {
              const rest =
                POINTS[form] + late.score + last.score + (last.run.length > 0 ? crossing(late.end) : 0);
              add(
                main,
                before.run,
                [...after.run, ...last.run],
                last.end,
                score + crossing(after.end) + rest,
                late,
              );
            }
          }
        }
      }
    }
    return items;
  }

  function leftoversAt(start) {
    const { setting } = words[start];
    const piece = (kind, end, score, more) => ({
      kind,
      start,
      end,
      score,
      text: tokens.slice(start, end).join(' '),
      ...more,
    });
    const isIdle = isAnd(tokens[start]) || isLink(tokens[start]);
    const pieces = [
      isIdle ? piece('talk', start + 1, 0, { text: '' }) : piece('stray', start + 1, POINTS.lastResort),
    ];

    for (const { run, end, score } of runsAt[start].slice(1)) {
      if (run.some(({ isBare, kind }) => isBare && kind !== 'count')) continue;
      const isCorrected = (start === 0 && ends.followsCue) || (end === words.length && ends.leadsCue);
      const points = isCorrected ? POINTS.correctedAmount * run.length : POINTS.loneAmount;
      pieces.push(piece('amount', end, score + points, { asked: sortAmounts(run) }));
      const isIdleNumber =
        run.length === 1 && (run[0].isBare || run[0].kind === 'packing') && gapAt(start) && gapAt(end);
      if (setting && isIdleNumber && !isCorrected) pieces.push(piece('talk', end, POINTS.numberInTalk));
    }

    if (gapAt(start) === GAP.none && inName[start - 1] === 0) return pieces;
    let end = start;
    while (inName[end] === 0 && (end === start || gapAt(end) === GAP.none)) end += 1;
    if (end === start) return pieces;
    const isWholeRun = gapAt(start) !== GAP.none && gapAt(end) !== GAP.none;
    const hasGoods = holdsGoods(tokens.slice(start, end));
    if (setting === 'heading') pieces.push(piece('talk', end, POINTS.talk));
    else if (setting === 'purpose' && isWholeRun) pieces.push(piece('talk', end, POINTS.purpose));
    else if (hasGoods) return pieces;
    else if (setting) pieces.push(piece('talk', end, isWholeRun ? POINTS.talk : POINTS.talkBesideItem));
    else if (!isWholeRun || end - start > MOST_NAME_WORDS)
      pieces.push(piece('stray', end, POINTS.strayWords));
    return pieces;
  }

  return words.map((_, start) => [...itemsAt(start), ...leftoversAt(start)]);
}
