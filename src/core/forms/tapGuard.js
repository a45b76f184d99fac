const DOUBLE_TAP_MS = 350;
const SAME_SPOT = 24;

// A tap often puts something else under the finger: Confirm where Pay was, or the next line's bin. The second
// half of a double tap must not press that. Two taps on one control, such as +, both count.
// A browser counts the taps itself, in `count`. A press from a key or a screen reader has no place.
export function createTapGuard() {
  let last = null;
  return function isStray(tap) {
    const before = last;
    last = tap;
    if (!before || !tap.x || tap.control === before.control) return false;
    const isDouble = tap.count === undefined ? tap.timeMs - before.timeMs < DOUBLE_TAP_MS : tap.count > 1;
    return isDouble && Math.hypot(tap.x - before.x, tap.y - before.y) < SAME_SPOT;
  };
}
