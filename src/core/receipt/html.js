import escape from 'lodash/escape.js';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function toSource(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(toSource).join('');
  return value === false ? '' : escape(value);
}

// A template tag that escapes every value but its own results. Lists are joined; false and null vanish.
export const html = (strings, ...values) =>
  new Markup(strings.reduce((source, piece, at) => source + toSource(values[at - 1]) + piece));
