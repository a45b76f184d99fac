import { InputError } from '../../core/InputError.js';
import { hashSecret, isSecretOf, newRecoveryCode, waitAfter } from '../../core/lock/secrets.js';
import { createShopProfile } from '../shop/shopProfile.js';
import { createLock } from './lock.js';

const WRONG_TRIES = 'wrongPinTries';
const NO_TRIES = { count: 0, at: 0 };

function mustWait(waitMs) {
  const seconds = Math.ceil(waitMs / 1000);
  return seconds > 60
    ? new InputError('lock.waitMinutes', { count: Math.ceil(seconds / 60) }, 'pin')
    : new InputError('lock.waitSeconds', { count: seconds }, 'pin');
}

// A `proof` is { pin } or { recoveryCode }.
export function createOwnerPin({ store, clock, use }) {
  const lock = use(createLock);
  const shopProfile = use(createShopProfile);
  let tries = null;

  // They are counted in memory too, so that a full disk neither shuts the owner out nor lets guesses through.
  function noteTries(count) {
    tries = { count, at: clock.now() };
    return store.write((tx) => tx.setLocal(WRONG_TRIES, tries)).catch(console.warn);
  }

  async function checkPin(pinHash, pin) {
    const stored = await store.getLocal(WRONG_TRIES);
    tries ??= stored ?? NO_TRIES;
    // A clock that was put back starts the wait again, and can't stretch it.
    if (tries.at > clock.now()) await noteTries(tries.count);
    const leftMs = tries.at + waitAfter(tries.count) - clock.now();
    if (leftMs > 0) throw mustWait(leftMs);
    // Counted first, or closing the app at the right moment would make a try free.
    await noteTries(tries.count + 1);
    if (await isSecretOf(pinHash, pin)) return noteTries(0);
    const waitMs = waitAfter(tries.count);
    throw waitMs > 0 ? mustWait(waitMs) : new InputError('lock.wrong', {}, 'pin');
  }

  // Resolves to the hash of the PIN that was proved, or to null in a shop that has none.
  async function prove({ pin = '', recoveryCode }) {
    const { pinHash, recoveryHash } = await shopProfile.read();
    if (!pinHash) return null;
    if (!recoveryCode) await checkPin(pinHash, pin);
    else if (!(await isSecretOf(recoveryHash, recoveryCode))) {
      throw new InputError('lock.wrongCode', {}, 'recoveryCode');
    }
    return pinHash;
  }

  const unlock = async (proof) => lock.open(await prove(proof));

  // Resolves to the new recovery code, which is kept nowhere.
  async function set({ newPin, ...proof }, randomBytes) {
    await unlock(proof);
    const code = newRecoveryCode(randomBytes);
    const pinHash = await hashSecret(newPin, randomBytes);
    const recoveryHash = await hashSecret(code, randomBytes);
    lock.open(pinHash);
    await shopProfile.save({ pinHash, recoveryHash });
    await noteTries(0);
    return code;
  }

  async function turnOff(proof) {
    await unlock(proof);
    await shopProfile.save({ pinHash: null, recoveryHash: null });
  }

  return { prove, unlock, set, turnOff };
}
