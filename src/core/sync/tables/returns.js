export const RETURNS_TABLES = {};
