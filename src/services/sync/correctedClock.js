import { correctedTime, isOffsetSpent, withServerTime } from '../../core/sync/clockRules.js';

// The clock of every service: the device's, corrected by what the server last said.
export function createCorrectedClock(deviceClock, settings) {
  // It takes effect at once, even if it can't be stored.
  const remember = (clock) => settings.set({ clock }).catch(console.warn);

  // A spent offset is forgotten, or it would seem to fit again once enough time had passed.
  function known() {
    const held = settings.get('clock') ?? {};
    if (!isOffsetSpent(held, deviceClock.now())) return held;
    const left = { serverAt: held.serverAt };
    remember(left);
    return left;
  }

  return {
    ...deviceClock,
    now: () => correctedTime(known(), deviceClock.now()),
    deviceNow: deviceClock.now,
    known,
    remember,

    async learnFrom(call) {
      const sentAt = deviceClock.now();
      const response = await call();
      const heard = { serverAt: response.serverTimeMs, sentAt, receivedAt: deviceClock.now() };
      if (heard.serverAt) remember(withServerTime(known(), heard));
      return response;
    },
  };
}
