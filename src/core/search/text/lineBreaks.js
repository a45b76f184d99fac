/** The most characters of an order that are read, and that the search box takes. */
export const MOST_ORDER_LENGTH = 4000;

/** A one-line field loses line breaks, so each becomes a semicolon, which an order reads the same way. */
export const keepLineBreaks = (text) => text.replace(/[ \t]*[\r\n\u2028\u2029]\s*/g, '; ');
