import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import pick from 'lodash/pick.js';
import { businessDay } from '../../../src/core/calendar/businessDay.js';
import { createDrawer } from '../../../src/services/drawer/drawer.js';
import { anyRow } from '../rows.js';

const today = ({ clock }) => businessDay(clock.now());
const countOf = (close) => pick(close, 'expectedPaise', 'countedPaise', 'keptPaise', 'closedAt');

async function moveCash({ random, tally }, shop) {
  const amountPaise = random.pick([1, -1]) * (1 + random.below(90_000));
  const { id } = await shop.use(createDrawer).move(today(shop), { amountPaise });
  tally.of('drawerMoves').set(id, amountPaise);
}

async function undoCashMove(world, shop) {
  const move = await anyRow(world, shop, 'drawerMoves', 'reversesId IS NULL');
  if (!move) return;
  await shop.use(createDrawer).undoMove(move);
  world.tally.of('drawerMoves').delete(move.id);
}

async function closeDay({ random, tally, nowMs }, shop) {
  const keptPaise = random.below(50_000);
  const count = { keptPaise, countedPaise: keptPaise + random.below(500_000) };
  const close = await shop.use(createDrawer).close(today(shop), count);
  const closes = tally.of('drawerCloses');
  closes.set(close.day, [
    ...(closes.get(close.day) ?? []),
    { count: countOf({ ...close, ...count }), at: nowMs },
  ]);
}

export const work = {
  moveCash: { weight: 2, run: moveCash },
  undoCashMove: { weight: 1, run: undoCashMove },
  closeDay: { weight: 2, run: closeDay },
};

// A day's close is one device's count, whole. With right clocks it is the latest.
export async function check({ tally, hasWrongClocks }, { store }) {
  const moves = await store.all('SELECT id, amountPaise FROM standingDrawerMoves');
  assert.deepEqual(
    new Map(moves.map(({ id, amountPaise }) => [id, amountPaise])),
    tally.of('drawerMoves'),
    'money put in or taken out is lost or doubled',
  );
  const closes = await store.rows('drawerCloses', 'ORDER BY day');
  const made = tally.of('drawerCloses');
  assert.deepEqual(
    closes.map(({ day }) => day),
    [...made.keys()].sort(),
    'a close is lost or doubled',
  );
  for (const close of closes) {
    const counts = made.get(close.day);
    const allowed = counts.filter(({ at }) => hasWrongClocks || at > counts.at(-1).at - 1000);
    assert.ok(
      allowed.some(({ count }) => isDeepStrictEqual(count, countOf(close))),
      `${close.day} has an old or mixed count`,
    );
  }
}
