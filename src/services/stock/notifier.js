import { createObservable } from '../../utils/observable.js';

const ASKED = 'noticesAsked';

// The device's notices, with a permission that screens can follow. It is null until first read.
export function createNotifierOn({ notices, settings }) {
  const permission = createObservable(null);

  function keep(answer) {
    if (answer !== permission.get()) permission.set(answer);
    return answer;
  }

  // The owner may change it in the device's settings at any time.
  const refresh = async () => keep(await notices.permission());

  async function ask(wording) {
    await settings.set({ [ASKED]: true });
    return keep(await notices.ask(wording));
  }

  async function askIfNeverAsked(wording) {
    if (!settings.get(ASKED) && (await refresh()) === 'unasked') await ask(wording);
  }

  return { ...notices, permission, refresh, ask, askIfNeverAsked };
}
