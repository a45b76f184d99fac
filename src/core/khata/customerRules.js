import { amount, chosen, phone, required, text, typed } from '../forms/rules.js';
import { parseGstin } from '../gst/gstin.js';

const openingAmount = amount();

export const customerRules = {
  name: required(text(80), 'customers.nameRequired'),
  phone: phone(),
  creditLimitPaise: amount(),
  // A phone's number pad may have no minus key, so an advance is a choice beside the amount.
  openingSide: chosen('due'),
  openingBalancePaise: {
    ...openingAmount,
    read(input, form) {
      const paise = openingAmount.read(input, form);
      return paise && form.openingSide === 'advance' ? -paise : paise;
    },
  },
  // A GSTIN begins with its state's code, and the state decides between IGST and CGST with SGST.
  stateCode: {
    ...chosen(),
    read: (code, form) => code ?? (form.gstin?.trim().slice(0, 2) || null),
  },
  gstin: typed((gstin, form) => parseGstin(gstin, form.stateCode)),
  address: text(240),
};
