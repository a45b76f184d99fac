import { MAX_PREFIX_LENGTH } from '../billing/billNumber.js';
import { chosen, phone, required, text, typed } from '../forms/rules.js';
import { parseGstin } from '../gst/gstin.js';
import { InputError } from '../InputError.js';

function parsePrefix(prefix) {
  if (!/^[a-z0-9/-]+$/i.test(prefix) || prefix.length > MAX_PREFIX_LENGTH) {
    throw new InputError('shop.badPrefix', { most: MAX_PREFIX_LENGTH });
  }
  return prefix.toUpperCase();
}

function parseUpiId(upiId) {
  if (!/^[\w.-]{2,100}@[a-z][a-z0-9.]{1,40}$/i.test(upiId)) throw new InputError('shop.badUpiId');
  return upiId;
}

export const shopRules = {
  name: required(text(80), 'shop.nameRequired'),
  stateCode: required(chosen(), 'shop.stateRequired'),
  address: text(240),
  phone: phone(),
  upiId: typed(parseUpiId),
  gstRegistered: chosen(false),
  composition: { ...chosen(false), read: (on, form) => on && form.gstRegistered },
  gstin: typed((gstin, form) => parseGstin(gstin, form.stateCode)),
  billPrefix: typed(parsePrefix),
  footer: text(200),
  paperWidth: chosen(58),
};
