import { createObservable } from '../../utils/observable.js';
import { singleFlight } from '../../utils/singleFlight.js';
import { createAccountApi } from '../api/accountApi.js';
import { ApiError, hasCode } from '../api/ApiError.js';
import { readFailedImages, retryFailedImages } from '../media/imageUploads.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { readFailedGroups, retryFailedGroups } from './outbox.js';
import { pullChanges, pullProductsFirst } from './pull.js';
import { pushOutbox } from './push.js';
import { beginResend, continueResend } from './resend.js';

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// One round of sync: push, then pull. syncSchedule.js decides when.
export function createSyncEngine({ store, clock, use, pause = sleep }) {
  const parts = { store, clock, pause, api: use(createAccountApi) };
  // `problem` is the last round's: an ApiError's code, 'storage', or null.
  const state = createObservable({ busy: false, problem: null });

  async function exchange() {
    await continueResend(store);
    if (!(await use(createShopProfile).read())) await pullProductsFirst(parts);
    await pushOutbox(parts);
    await pullChanges(parts);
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
