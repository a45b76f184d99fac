const SCANNER_GAP_MS = 50;
// A busy phone can hold one key back, so a single slow gap doesn't end a scan: the typical gap decides.
const PAUSE_MS = 150;
const SHORTEST_CODE = 4;

function isScan(keys, enterAtMs) {
  const code = keys.map(({ key }) => key).join('');
  if (code.length < SHORTEST_CODE || !/\d/.test(code) || code.includes(' ')) return false;
  const gaps = keys.map(({ timeMs }, at) => (keys[at + 1]?.timeMs ?? enterAtMs) - timeMs);
  return gaps.filter((gap) => gap < SCANNER_GAP_MS).length * 2 > gaps.length;
}

// Tells a scanner that types from a person who does. `feed({ key, timeMs })` gives a scan's keys on its
// Enter, an empty list on a second Enter that some scanners add, and otherwise null.
export function createScanBurst() {
  let keys = [];
  let scannedAtMs = -Infinity;
  return {
    feed(press) {
      if (press.timeMs - keys.at(-1)?.timeMs > PAUSE_MS) keys = [];
      if (press.key.length === 1) keys.push(press);
      if (press.key !== 'Enter') return null;
      const burst = keys;
      keys = [];
      if (burst.length === 0 && press.timeMs - scannedAtMs < SCANNER_GAP_MS) return burst;
      if (!isScan(burst, press.timeMs)) return null;
      scannedAtMs = press.timeMs;
      return burst;
    },
  };
}
