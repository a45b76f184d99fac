import { businessDay } from '../../core/calendar/businessDay.js';
import { InputError } from '../../core/InputError.js';
import { helperMaySave } from '../../core/lock/helperWork.js';
import { createObservable } from '../../utils/observable.js';
import { createInputStream } from '../scanner/inputStream.js';

// One action may take several steps, such as raising an MRP and then the price.
export const APPROVAL_MS = 1500;

const NEEDS_OWNER = Symbol('needs the owner');

export const isLockedWith = (openedHashes, shop) =>
  Boolean(shop?.pinHash) && !openedHashes.includes(shop.pinHash);

// `opened` holds the hashes of the PINs that have unlocked this device. It is never stored, so a device starts
// locked, and a PIN changed elsewhere locks it again. `request` is { purpose, answer(yes) } while the PIN is being asked.
export function createLock({ clock, device, use }) {
  const opened = createObservable([]);
  const request = createObservable(null);
  let approvedAt = -Infinity;
  let asking = null;

  const holdsBack = (shop) =>
    isLockedWith(opened.get(), shop) && Math.abs(clock.now() - approvedAt) >= APPROVAL_MS;

  // Resolves to whether the owner allows one action. The device stays locked.
  function approve(purpose = 'allow') {
    asking ??= new Promise((resolve) => {
      request.set({
        purpose,
        answer(yes) {
          asking = null;
          if (yes) approvedAt = clock.now();
          request.set(null);
          resolve(yes);
        },
      });
    });
    return use(createInputStream).standAside(asking);
  }

  // `asTheApp` is for repairs that nobody asked for, which must never wait for a PIN.
  const checking = (tx, isAllowed) => ({
    ...tx,
    asTheApp: tx,
    async save(table, rows) {
      if (!isAllowed && !helperMaySave(table, rows, businessDay(clock.now()))) {
        const shop = await tx.first('SELECT pinHash FROM shops WHERE id = ?', [device.accountId]);
        if (holdsBack(shop)) throw NEEDS_OWNER;
      }
      return tx.save(table, rows);
    },
  });

  // Every write passes here. One that needs the owner is rolled back, and runs again once they have allowed it.
  const guard = (write, work) =>
    write((tx) => work(checking(tx, false))).catch(async (error) => {
      if (error !== NEEDS_OWNER) throw error;
      if (!(await approve())) throw new InputError('lock.refused');
      return write((tx) => work(checking(tx, true)));
    });

  return {
    opened,
    request,
    holdsBack,
    approve,
    guard,
    open: (pinHash) => opened.set([...opened.get().slice(-1), pinHash]),
    close() {
      approvedAt = -Infinity;
      opened.set([]);
    },
    dispose: () => request.get()?.answer(false),
  };
}
