import { createObservable } from '../../utils/observable.js';
import { singleFlight } from '../../utils/singleFlight.js';
import { createAccountApi } from '../api/accountApi.js';
import { ApiError, hasCode } from '../api/ApiError.js';
import { readFailedImages, retryFailedImages } from '../media/imageUploads.js';
import { followCorrections } from '../purchases/purchaseRecords.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { isClockBehind, redateMovesAhead } from '../stock/movesAhead.js';
import { readFailedGroups, retryFailedGroups } from './outbox.js';
import { readPosition } from './position.js';
import { pullChanges, pullProductsFirst } from './pull.js';
import { pushOutbox } from './push.js';
import { beginResend, queueNextSlice, resendOversizedGroups } from './resend.js';

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// One round of sync: push, then pull. syncSchedule.js decides when.
export function createSyncEngine({ store, clock, device, use, pause = sleep }) {
  const parts = { store, clock, device, pause, api: use(createAccountApi) };
  // `problem` is the last round's: an ApiError's code, 'storage', or null.
  const state = createObservable({ busy: false, problem: null });
  // Not stored, so that a round cut short after its pull is made up for by the next, or at the next start.
  let repairedUpTo;

  async function pushAll() {
    await pushOutbox(parts);
    await resendOversizedGroups(store);
    while (await queueNextSlice(store)) await pushOutbox(parts);
  }

  async function exchange() {
    if (!(await use(createShopProfile).read())) await pullProductsFirst(parts);
    // A server with no room still has the other devices' work.
    const refusal = await pushAll().catch((error) =>
      hasCode(error, 'account_full', 'disk_full') ? error : Promise.reject(error),
    );
    await pullChanges(parts);
    const { cursor } = await readPosition(store);
    if (cursor !== repairedUpTo) {
      await store.write((tx) => followCorrections(tx).then(() => undoWrongClocks(tx)));
      repairedUpTo = cursor;
      if (!refusal) await pushOutbox(parts);
    }
    if (refusal) throw refusal;
  }

  // The server's time is fresh. It is believed if this device's clock or the shop's own history bears it out.
  async function undoWrongClocks(tx) {
    const nowMs = clock.now();
    const { serverAt, offsetMs } = clock.known();
    if ((serverAt && !offsetMs) || !(await isClockBehind(tx, nowMs))) await redateMovesAhead(tx, nowMs);
  }

  async function exchangeAfterAnyRestore() {
    try {
      await exchange();
    } catch (error) {
      if (!hasCode(error, 'server_restored')) throw error;
      await beginResend(store);
      await exchange();
    }
  }

  // Resolves to the error that stopped the round, or null.
  const sync = singleFlight(async () => {
    state.set({ ...state.get(), busy: true });
    const error = await exchangeAfterAnyRestore().then(
      () => null,
      (caught) => caught,
    );
    state.set({ busy: false, problem: error && (error instanceof ApiError ? error.code : 'storage') });
    return error;
  });

  return {
    state,
    sync,
    readFailed: async () => [...(await readFailedGroups(store)), ...(await readFailedImages(store))],
    retryFailed: () =>
      store.write(async (tx) => {
        await retryFailedGroups(tx);
        await retryFailedImages(tx);
      }),
  };
}
