// The entry of the later chunk.
export { ALL_TEXTS } from '../locales/createI18n.js';
export * from './later.js';
