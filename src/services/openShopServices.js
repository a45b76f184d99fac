import { openStore } from './database/store.js';
import { createLock } from './lock/lock.js';
import { createCorrectedClock } from './sync/correctedClock.js';

// The services of one open shop. `use(createX)` makes each once, when it is first wanted, so the code of
// an area loads with its screens. A factory gets { store, clock, newId, device, settings, use, ...more }.
export async function openShopServices({ database, clock: deviceClock, newId, device, ...more }) {
  const clock = createCorrectedClock(deviceClock, more.settings);
  const unguarded = await openStore({ database, clock, newId, deviceCode: device.deviceCode });
  const store = { ...unguarded, write: (work) => use(createLock).guard(unguarded.write, work) };
  const made = new Map();

  function use(factory) {
    if (!made.has(factory)) made.set(factory, factory(services));
    return made.get(factory);
  }

  async function close() {
    await Promise.all([...made.values()].map((service) => service.dispose?.()));
    await store.close();
  }

  const services = { ...more, store, clock, newId, device, use, close };
  return services;
}
