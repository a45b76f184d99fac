import { clockDoubt } from '../../core/sync/clockRules.js';
import { createObservable } from '../../utils/observable.js';

// The last one made, which need not have the latest date. An idle device's may be too far back to matter.
const LAST_OWN_BILL = `
  SELECT createdAt FROM bills WHERE rowid > (SELECT max(rowid) - 2000 FROM bills) AND deviceId = ?
  ORDER BY rowid DESC LIMIT 1`;

// Keeps `doubt`: what the owner has yet to be told about the clock, or null.
export function createClockWatch({ store, clock, device }) {
  const doubt = createObservable(null);
  let lastBillAt = null;

  function refresh() {
    const found = clockDoubt(clock.known(), clock.deviceNow(), lastBillAt);
    if (found || doubt.get()) doubt.set(found);
    return found;
  }

  const isRead = store.first(LAST_OWN_BILL, [device.deviceCode]).then(
    (bill) => (lastBillAt ??= bill?.createdAt),
    // A database that can't be read says so when the bill is saved.
    () => {},
  );

  const dispose = store.subscribe(({ bills = [] }) => {
    const made = bills.findLast((bill) => bill.deviceId === device.deviceCode && bill.status === 'active');
    lastBillAt = made?.createdAt ?? lastBillAt;
    refresh();
  });

  function settle(changes) {
    clock.remember({ ...clock.known(), ...changes });
    refresh();
  }

  return {
    doubt,
    dispose,
    check: () => isRead.then(refresh),
    accept: ({ id }) => settle({ accepted: id }),
    // For a server whose own clock is wrong. It lasts until either clock is changed.
    trustDevice: () => settle({ trustsDevice: true }),
  };
}
