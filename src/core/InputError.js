// Something the owner can put right. `key` names the message in the locales, and `values` fills it in.
export class InputError extends Error {
  constructor(key, values = {}, field = undefined) {
    super(key);
    this.name = 'InputError';
    this.key = key;
    this.values = values;
    this.field = field;
  }
}
