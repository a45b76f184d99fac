const SCANNER_GAP_MS = 50;
const PAUSE_MS = 150;
// No hand presses two keys this close, but a scanner that ends with CR LF, or Tab and Enter, does.
const ECHO_MS = 25;
const ECHO_KEYS = ['Enter', 'Tab', 'ArrowDown', 'Ctrl+j'];
const SHORTEST_CODE = 4;
const LONGEST_CODE = 1000;
const AMOUNT = /^[\d.,]+[a-z%]{0,5}$/i;

// No amount or quantity has eight digits, so these are a code however slowly they came.
export const isLongNumber = (text) => /^\d{8,}$/.test(text);

// Where the last pause was. A slow scanner's gaps are long too, so a pause must stand out from those after it.
function startOfRun(keys) {
  const last = keys.length - 1;
  for (let at = last - 1; at > 0; at -= 1) {
    const paceMs = (keys[last].timeMs - keys[at].timeMs) / (last - at);
    if (keys[at].timeMs - keys[at - 1].timeMs > Math.max(PAUSE_MS, 3 * paceMs)) return at;
  }
  return 0;
}

const textOf = (keys) => keys.map(({ latin }) => latin).join('');

// `code` is what came since the last pause, and `withEarlier` all since the last key that types nothing.
function toRun(typed, endMs) {
  const keys = typed.slice(startOfRun(typed));
  const gaps = keys.map(({ timeMs }, at) => (keys[at + 1]?.timeMs ?? endMs) - timeMs);
  // A radio link can hold one key back, so the typical gap decides.
  const isQuick =
    gaps.at(-1) <= PAUSE_MS && gaps.filter((gap) => gap < SCANNER_GAP_MS).length * 2 > gaps.length;
  const isSteady = gaps.every((gap) => gap <= PAUSE_MS);
  return { first: keys[0], code: textOf(keys), withEarlier: textOf(typed), isQuick, isSteady, endMs };
}

// Gives a function to feed each key to, as { key, latin, timeMs }. For the Enter or Tab that ends a run of
// characters it returns { run }, and for a second ending hard on its heels { echoOf }.
export function createKeyRuns() {
  let keys = [];
  let last = null;
  return function feed(press) {
    if (press.latin) {
      if (!press.repeat && keys.push(press) > LONGEST_CODE) keys.shift();
      return {};
    }
    const typed = keys;
    keys = [];
    if (typed.length === 0) {
      return ECHO_KEYS.includes(press.key) && Math.abs(press.timeMs - last?.endMs) < ECHO_MS
        ? { echoOf: last }
        : {};
    }
    last = ['Enter', 'Tab'].includes(press.key) ? toRun(typed, press.timeMs) : null;
    return { run: last };
  };
}

// Whether a run is a scan by its looks alone. Where a number is expected, speed proves nothing about a short one.
export function looksScanned({ code, isQuick }, { expectsNumber }) {
  if (expectsNumber && AMOUNT.test(code)) return isLongNumber(code);
  return isQuick && code.length >= SHORTEST_CODE && /\d/.test(code) && !code.includes(' ');
}
