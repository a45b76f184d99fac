export * from './common.js';
export * from './billing.js';
export * from './imports.js';
export * from './khata.js';
export * from './printing.js';
export * from './search.js';
export * from './stock.js';
export * from './sync.js';
