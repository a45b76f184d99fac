// { mark, cursor, syncedAt }: how far this device has got with the server.
export const POSITION = 'syncPosition';

// { stage, share } while a new device fills. The stage is 'products', then 'history'. Until the
// history is in, stock and balances are incomplete.
export const FILLING = 'syncFilling';

// { sources, afterRowid } while the device sends all that it holds, so that a restart carries on.
export const RESEND = 'syncResend';

export const readPosition = async (reader) => (await reader.getLocal(POSITION)) ?? {};

export const savePosition = async (tx, changes) =>
  tx.setLocal(POSITION, { ...(await readPosition(tx)), ...changes });
