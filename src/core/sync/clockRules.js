// What a device knows of the time is { offsetMs, serverAt, trustsDevice, accepted }: how far the server's clock was
// ahead of its own and when that was heard, whether the owner said that the server's is the wrong one, and the last
// doubt that the owner was told of.
import { businessDay, DAY_MS } from '../calendar/businessDay.js';

const MINUTE_MS = 60_000;
const UNNOTICED_MS = MINUTE_MS / 2;
const WORTH_TELLING_MS = 5 * MINUTE_MS;
// Longer than a shop's weekly holiday.
const LONG_SILENCE_MS = 3 * DAY_MS;

// Such a time came from a wrong clock, and nothing is dated after it.
export const isFarAhead = (timeMs, nowMs) => timeMs > nowMs + DAY_MS;

// The server read its clock somewhere between `sentAt` and `receivedAt`. An offset that still fits is kept, so that a
// slow network never moves the time.
export function withServerTime(known, { serverAt, sentAt, receivedAt }) {
  const fits = (offsetMs) =>
    sentAt + offsetMs <= serverAt + UNNOTICED_MS && receivedAt + offsetMs >= serverAt - UNNOTICED_MS;
  const offsetMs = [0, known.offsetMs].find(fits) ?? Math.round(serverAt - (sentAt + receivedAt) / 2);
  return offsetMs === (known.offsetMs ?? 0) ? { ...known, serverAt } : { offsetMs, serverAt };
}

// An offset is spent once the clock has been set: it would lead to before the server's last word, or far past it.
export function isOffsetSpent({ offsetMs, serverAt }, deviceMs) {
  if (!offsetMs) return false;
  const isPossible = (timeMs) => timeMs >= serverAt - WORTH_TELLING_MS;
  return !isPossible(deviceMs + offsetMs) || (offsetMs > LONG_SILENCE_MS && isPossible(deviceMs));
}

export const correctedTime = ({ offsetMs = 0, trustsDevice }, deviceMs) =>
  trustsDevice ? deviceMs : deviceMs + offsetMs;

function doubtOfTime(nowMs, lastBillAt, serverAt) {
  const latestMs = Math.max(lastBillAt, serverAt);
  if (nowMs < lastBillAt - MINUTE_MS) return { kind: 'beforeLastBill', otherMs: lastBillAt };
  if (nowMs < serverAt - WORTH_TELLING_MS) return { kind: 'beforeLastSync', otherMs: serverAt };
  return latestMs > 0 && nowMs > latestMs + LONG_SILENCE_MS ? { kind: 'longAfter', otherMs: latestMs } : null;
}

// What to tell the owner before a bill is dated, as { id, kind, nowMs, otherMs }, or null. Each is told once a day.
// A wrong clock is told again if its corrected time stops making sense, since the owner may have set it.
export function clockDoubt(known, deviceMs, lastBillAt) {
  const nowMs = correctedTime(known, deviceMs);
  const doubts = [
    Math.abs(nowMs - deviceMs) > WORTH_TELLING_MS && { kind: 'wrong', otherMs: deviceMs },
    doubtOfTime(nowMs, lastBillAt ?? 0, known.trustsDevice ? 0 : (known.serverAt ?? 0)),
  ].filter(Boolean);
  if (doubts.length === 0) return null;
  const id = [businessDay(deviceMs), ...doubts.map(({ kind }) => kind)].join(' ');
  return known.accepted?.startsWith(id) ? null : { ...doubts[0], id, nowMs };
}
