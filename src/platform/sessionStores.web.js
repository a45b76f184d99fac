// Not AsyncStorage: a browser writes localStorage to disk seconds later, so a power cut could lose the
// session, and with it the way to the bills while offline.
const NAME = 'session';

function connect() {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function transact(mode, act) {
  const database = await connect();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(NAME, mode, { durability: 'strict' });
    const request = act(transaction.objectStore(NAME));
    transaction.oncomplete = () => resolve(request.result ?? null);
    transaction.onabort = () => reject(transaction.error);
    database.close();
  });
}

const storage = {
  getItem: (key) => transact('readonly', (items) => items.get(key)),
  setItem: (key, value) => transact('readwrite', (items) => items.put(value, key)),
  removeItem: (key) => transact('readwrite', (items) => items.delete(key)),
};

// A browser has nothing safer than the origin's own storage.
export const sessionStores = { storage, secrets: storage };
