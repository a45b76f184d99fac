// Android has one bundle, and so every text from the start.
export { ALL_TEXTS as FIRST_TEXTS } from './createI18n.js';
