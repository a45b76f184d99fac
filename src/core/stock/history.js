// Works back from `stockMilli`, the stock after the first of `moves`, which are newest first. A count hides
// what was before it, so it carries that as `beforeMilli`. Its change is worked out again here, because
// earlier sales may have arrived since it was saved.
export function withRunningStock(moves, stockMilli) {
  let afterMilli = stockMilli;
  return moves.map((move) => {
    const changeMilli = move.countedMilli === null ? move.deltaMilli : afterMilli - move.beforeMilli;
    const entry = { ...move, changeMilli, afterMilli };
    afterMilli -= changeMilli;
    return entry;
  });
}

// A move's reason, with counts and returns to a supplier told apart from the rest.
export function historyKind({ reason, countedMilli, deltaMilli }) {
  if (reason === 'correction' && countedMilli !== null) return 'count';
  if (reason === 'return' && deltaMilli < 0) return 'returnVoided';
  return reason === 'purchase' && deltaMilli < 0 ? 'returned' : reason;
}
