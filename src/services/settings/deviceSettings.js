import { createObservable } from '../../utils/observable.js';

const KEY = 'deviceSettings';

// What belongs to the device and outlives its database, such as its language and printer.
export async function openDeviceSettings(storage) {
  const values = createObservable(JSON.parse(await storage.getItem(KEY)) ?? {});
  return {
    get: (name) => values.get()[name],
    subscribe: values.subscribe,
    set(changes) {
      values.set({ ...values.get(), ...changes });
      return storage.setItem(KEY, JSON.stringify(values.get()));
    },
  };
}
