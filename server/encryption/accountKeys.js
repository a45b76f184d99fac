import { newKey, seal, unseal } from './sealing.js';

const keyPlace = (accountId) => `key/${accountId}`;

export const newWrappedKey = (masterKey, accountId) => seal(masterKey, keyPlace(accountId), newKey());

// Seals and opens one account's rows and images, under that account's own key.
export function accountCipher(masterKey, { id: accountId, wrappedKey }) {
  const key = unseal(masterKey, keyPlace(accountId), wrappedKey);
  const rowPlace = (table, rowId) => `row/${accountId}/${table}/${rowId}`;
  const imagePlace = (imageId) => `image/${accountId}/${imageId}`;
  return {
    sealRow: (table, rowId, json) => seal(key, rowPlace(table, rowId), json),
    openRow: (table, rowId, sealed) => unseal(key, rowPlace(table, rowId), sealed),
    sealLayouts: (json) => seal(key, `layouts/${accountId}`, json),
    openLayouts: (sealed) => unseal(key, `layouts/${accountId}`, sealed),
    sealImage: (imageId, bytes) => seal(key, imagePlace(imageId), bytes),
    openImage: (imageId, sealed) => unseal(key, imagePlace(imageId), sealed),
  };
}
