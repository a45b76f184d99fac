import { formatPhone, parsePhone } from '../contacts/phone.js';
import { InputError } from '../InputError.js';
import { plainAmount, plainQty } from '../money/format.js';
import { parsePaise, parseQtyMilli } from '../money/parse.js';

// A rule turns what was typed into what is stored (`read`, which throws an InputError) and back (`show`).
// `read` also gets the whole form as typed, for a field that depends on another.

export const typed = (parse, show = String) => ({
  read: (text, form) => (text.trim() === '' ? null : parse(text.trim(), form)),
  show: (value) => (value == null ? '' : show(value)),
});

export const checked = (rule, check) => ({
  ...rule,
  read(input, form) {
    const value = rule.read(input, form);
    check(value, form);
    return value;
  },
});

export const required = (rule, key = 'errors.required') =>
  checked(rule, (value) => {
    if (value == null) throw new InputError(key);
  });

export const aboveZero = (rule) =>
  checked(rule, (value) => {
    if (value === 0) throw new InputError('errors.zero');
  });

export const text = (most) =>
  typed((value) => {
    if (value.length > most) throw new InputError('errors.tooLong', { most });
    return value;
  });

export const amount = (options) => typed((value) => parsePaise(value, options), plainAmount);

export const quantity = (options) => typed((value) => parseQtyMilli(value, options), plainQty);

export const phone = () => typed(parsePhone, formatPhone);

// A switch, chip or picker, whose value needs no parsing.
export const chosen = (fallback = null) => ({ read: (value) => value, show: (value) => value ?? fallback });

export const showForm = (rules, values = {}) =>
  Object.fromEntries(Object.entries(rules).map(([name, rule]) => [name, rule.show(values[name])]));

export function readForm(rules, form) {
  const values = {};
  const errors = {};
  for (const [name, rule] of Object.entries(rules)) {
    try {
      values[name] = rule.read(form[name], form);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      errors[name] = error;
    }
  }
  return { values, errors };
}

// Those of a form's `values` that differ from what it first showed. Typing 48.00 over 48 is no edit.
export function editedValues(rules, shown, values) {
  const before = readForm(rules, shown).values;
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );
}
