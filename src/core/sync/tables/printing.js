export const PRINTING_TABLES = {};
